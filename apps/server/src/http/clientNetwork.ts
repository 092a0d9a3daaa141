import { BlockList, isIP, isIPv6 } from 'node:net';

const proxies = new BlockList();
proxies.addSubnet('127.0.0.0', 8);
proxies.addSubnet('10.0.0.0', 8);
proxies.addSubnet('172.16.0.0', 12);
proxies.addSubnet('192.168.0.0', 16);
proxies.addSubnet('fc00::', 7, 'ipv6');
proxies.addAddress('::1', 'ipv6');

/** One IPv6 customer has a whole /64 to choose addresses from. */
function ipv6Prefix(address: string): string {
  const [head = [], tail = []] = address.split('::').map(half => half.split(':').filter(Boolean));
  const zeros = Array<string>(8 - head.length - tail.length).fill('0');
  return [...head, ...zeros, ...tail].slice(0, 4).join(':');
}

/**
 * Where a request came from. Only a proxy on a private network is believed, and only for the last
 * entry of X-Forwarded-For, which it wrote itself.
 */
export function clientNetwork(peer: string, forwardedFor = ''): string {
  const forwarded = forwardedFor.split(',').at(-1)?.trim() ?? '';
  const believed = isIP(forwarded) && proxies.check(peer, isIPv6(peer) ? 'ipv6' : 'ipv4');
  const address = (believed ? forwarded : peer).replace(/^::ffff:(?=\d+\.)/, '');
  return isIPv6(address) ? ipv6Prefix(address) : address;
}
