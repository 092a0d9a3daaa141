import type { Host } from '@vireo/mobile/host';
import { letSpaceToggle } from './adapters/spaceToggles';
import { claimDatabase } from './database/claim';
import './page.css';

/** Runs the app in this page. An entry point may replace members of the host through `adapt`. */
export function launch(adapt: (host: Host) => Host): void {
  letSpaceToggle();
  // The app is a chunk of its own, so that the database opens in its worker while that loads.
  const loading = import('./mount');
  claimDatabase(async access => (await loading).mount(access, adapt));
}
