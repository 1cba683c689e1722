import { BlockList, isIP } from 'node:net';

/** It leaves the address out, so that a webhook cannot be used to look up the names of the server's network. */
export const PRIVATE_ADDRESS =
  "This is a private or reserved address. The server's operator can allow its range with LAPWING_WEBHOOK_ALLOW";

const familyOf = (address: string): 'ipv4' | 'ipv6' => (isIP(address) === 6 ? 'ipv6' : 'ipv4');

function isWithin(address: string, ranges: string[]): boolean {
  const list = new BlockList();
  for (const [network, bits] of ranges.map((range) => range.split('/')))
    list.addSubnet(network, Number(bits), familyOf(network));
  return list.check(address, familyOf(address));
}

const PRIVATE_RANGES = [
  ...['0.0.0.0/8', '10.0.0.0/8', '100.64.0.0/10', '127.0.0.0/8', '169.254.0.0/16', '172.16.0.0/12', '192.168.0.0/16'],
  ...['224.0.0.0/3', '::/96', 'fc00::/7', 'fe80::/10', 'ff00::/8'],
];

/**
 * Lets the form refuse a plainly private address at once, with no look-up and no connection. It is not the guard:
 * `postSigned` checks every address that it connects to.
 */
export function isPlainlyPrivate(url: string, allowed: string[]): boolean {
  const { hostname } = new URL(url);
  const address = hostname === 'localhost' ? '127.0.0.1' : hostname.replace(/^\[|\]$/g, '');
  return isIP(address) !== 0 && isWithin(address, PRIVATE_RANGES) && !isWithin(address, allowed);
}
