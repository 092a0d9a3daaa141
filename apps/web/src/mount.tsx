import { App } from '@vireo/mobile';
import type { Host } from '@vireo/mobile/host';
import { createRoot } from 'react-dom/client';
import { createBrowserHost } from './browserHost';
import type { DatabaseAccess } from './database/claim';

const root = createRoot(document.getElementById('root') as HTMLElement);
let mounts = 0;

/** Starts the app afresh, in place of whatever the page was showing. */
export function mount(access: DatabaseAccess, adapt: (host: Host) => Host): void {
  root.render(<App key={mounts++} host={adapt(createBrowserHost(access))} />);
}
