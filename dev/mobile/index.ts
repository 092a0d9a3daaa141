import 'intl-pluralrules';
import { launch } from '@vireo/mobile/native';
import { createFakeBilling } from '../FakeBilling';

/** Where `npm run dev` serves the fake backend. Android reaches it through `adb reverse`. */
const FAKE_BACKEND = 'http://127.0.0.1:8787';

launch(host => {
  const serverUrl = host.serverUrl ?? FAKE_BACKEND;
  return { ...host, serverUrl, billing: createFakeBilling(serverUrl) };
});
