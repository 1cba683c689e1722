import { BlockList, isIP } from 'node:net';

type AllowSetting = 'LAPWING_WEBHOOK_ALLOW' | 'LAPWING_MQTT_ALLOW';

/** It leaves the address out, so that nobody can use it to look up the names of the server's network. */
export function privateAddressFault(setting: AllowSetting): string {
  return `This is a private or reserved address. The server's operator can allow its range with ${setting}`;
}

const CONNECTION_FAULTS: Partial<Record<string, string>> = {
  ECONNREFUSED: 'The connection was refused',
  ECONNRESET: 'The connection was cut',
  ENOTFOUND: 'The host name was not found',
};

export function connectionFault({ code, message }: NodeJS.ErrnoException, setting: AllowSetting): string {
  // The guarding agent's refusals have no code.
  if (!code) return message.includes('is not allowed') ? privateAddressFault(setting) : 'The connection failed';
  return CONNECTION_FAULTS[code] ?? `The connection failed (${code})`;
}

/** Without the brackets of an IPv6 address. */
export function hostOf(url: string): string {
  return new URL(url).hostname.toLowerCase().replace(/^\[|\]$/g, '');
}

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
 * request-filtering-agent checks every address that is connected to.
 */
export function isPlainlyPrivate(url: string, allowed: string[]): boolean {
  const host = hostOf(url);
  const address = host === 'localhost' ? '127.0.0.1' : host;
  return isIP(address) !== 0 && isWithin(address, PRIVATE_RANGES) && !isWithin(address, allowed);
}
