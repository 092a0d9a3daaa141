import { Hono } from 'hono';
import { accountRoutes, signInRoutes } from './account';
import { aiRoutes } from './ai';
import { limitInFlight } from './allowance';
import { answerRefusals, onArrival, Refusal, shareWithWebApp, type Open } from './http';
import { mediaRoutes } from './media';
import type { Services } from './services';
import { speechRoutes } from './speech';
import { subscriptionRoutes } from './subscription';

export function createApp(services: Services): Hono<Open> {
  const inFlight = limitInFlight();
  const refuse = answerRefusals(services.log);
  const app = new Hono<Open>();

  app.use(onArrival(services.now));
  app.use(shareWithWebApp(services.allowsOrigin));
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
