import { expect, test } from 'vitest';
import { clientNetwork } from './clientNetwork';

test.each([
  ['203.0.113.7', undefined, '203.0.113.7'],
  ['::ffff:203.0.113.7', '198.51.100.1', '203.0.113.7'],
  ['::ffff:127.0.0.1', '198.51.100.1, 203.0.113.7', '203.0.113.7'],
  ['10.0.0.2', 'unknown', '10.0.0.2'],
  ['2001:db8::5', undefined, '2001:db8:0:0'],
  ['::1', '2001:db8:0:0:1:2:3:4', '2001:db8:0:0'],
])('%s forwarding for %s counts as %s', (peer, forwardedFor, network) => {
  expect(clientNetwork(peer, forwardedFor)).toBe(network);
});
