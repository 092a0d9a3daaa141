import { App } from '@vireo/mobile';
import type { Host } from '@vireo/mobile/host';
import { createRoot } from 'react-dom/client';
import { createBrowserHost } from './browserHost';
import { claimDatabase } from './database/claim';
import './page.css';

/** Runs the app in this page. An entry point may replace members of the host through `adapt`. */
export function launch(adapt: (host: Host) => Host): void {
  const root = createRoot(document.getElementById('root') as HTMLElement);
  let mounts = 0;
  claimDatabase(access =>
    root.render(<App key={mounts++} host={adapt(createBrowserHost(access))} />)
  );
}
