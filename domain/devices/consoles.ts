import { fillPath } from '../call';
import { postWithKeyInPath, uploadAsWeatherUnderground } from '../messages/calls';

export const CONSOLE_PROTOCOLS = ['Ecowitt', 'Wunderground'] as const;
export type ConsoleProtocol = (typeof CONSOLE_PROTOCOLS)[number];

/** Ecowitt's gateways hold a server name and a path of 64 characters, and a station key of 40. */
const MAX_SERVER_LENGTH = 64;

const SERVER_URL = /^(https?):\/\/(\[.*\]|[^/:]+)(?::(\d+))?/;

export interface ConsoleSetup {
  /** What to type, by the name of its field. */
  fields: [name: string, value: string][];
  warnings: string[];
}

/** The settings of a weather console's "Customized" upload. */
export function consoleSetup(protocol: ConsoleProtocol, serverUrl: string, key: string): ConsoleSetup {
  const [, scheme, host = serverUrl, port = '80'] = SERVER_URL.exec(serverUrl) ?? [];
  const overTls = scheme === 'https';
  const address: ConsoleSetup['fields'] =
    protocol === 'Ecowitt'
      ? [['Path', fillPath(postWithKeyInPath.path, { key })]]
      : [
          // The console adds its fields to the path without a separator.
          ['Path', `${uploadAsWeatherUnderground.path}?`],
          ['Station ID', 'lapwing'],
          ['Station key', key],
        ];
  const warnings = [
    overTls && 'Consoles cannot use HTTPS. This path must also be reachable over plain HTTP, without a redirect.',
    host.length > MAX_SERVER_LENGTH &&
      `A console holds a server name of ${MAX_SERVER_LENGTH} characters. Use the server's IP address.`,
  ];
  return {
    fields: [['Server', host], ...address, ['Port', overTls ? '80' : port], ['Upload interval', '60']],
    warnings: warnings.filter((warning) => warning !== false),
  };
}
