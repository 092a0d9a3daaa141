import { registerRootComponent } from 'expo';
import { App } from '../App';
import type { Host } from '../host';
import { createPhoneHost } from './phoneHost';

/** Runs the app on this phone. An entry point may replace members of the host through `adapt`. */
export function launch(adapt: (host: Host) => Host): void {
  const host = adapt(createPhoneHost());
  registerRootComponent(() => <App host={host} />);
}
