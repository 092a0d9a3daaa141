import { METER_HEADERS } from '@vireo/contracts';
import { Hono } from 'hono';
import { cors } from 'hono/cors';
import { accountRoutes, signInRoutes } from './account';
import { aiRoutes } from './ai';
import { limitInFlight } from './allowance';
import { answerRefusals, onArrival, Refusal, type Open } from './http';
import { mediaRoutes } from './media';
import type { Services } from './services';
import { speechRoutes } from './speech';
import { subscriptionRoutes } from './subscription';

// A browser that has to ask first adds a round trip to a word that has 0.7 s to arrive.
const PREFLIGHT_SECONDS = 86_400;

export function createApp(services: Services): Hono<Open> {
  const inFlight = limitInFlight();
  const refuse = answerRefusals(services.log);
  const app = new Hono<Open>();

  app.use(onArrival(services.now));
  app.use(
    cors({
      origin: origin => (services.allowsOrigin(origin) ? origin : null),
      allowMethods: ['GET', 'POST', 'DELETE'],
      allowHeaders: ['authorization', 'content-type'],
      exposeHeaders: [...Object.values(METER_HEADERS), 'retry-after', 'date'],
      maxAge: PREFLIGHT_SECONDS,
    })
  );
  app.get('/health', async context => {
    await services.stores.ping();
    return context.json({ ok: true });
  });
  app.route('/', signInRoutes(services));
  app.route('/', accountRoutes(services));
  app.route('/', subscriptionRoutes(services));
  app.route('/', speechRoutes(services, inFlight));
  app.route('/', aiRoutes(services, inFlight));
  app.route('/', mediaRoutes(services, inFlight));
  app.notFound(context => refuse(new Refusal('not-found', 'There is no such route.'), context));
  app.onError(refuse);
  return app;
}
