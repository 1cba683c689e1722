import type { Logger } from 'pino';

import type { Adapters } from './adapters';
import type { Database } from './database/types';
import type { Mailer } from './mailer';
import type { Settings } from './settings';

export interface Services {
  settings: Settings;
  /** The base of links, with no closing slash. */
  publicUrl: string;
  database: Database;
  /** Epoch milliseconds. Nothing that decides by the time of day reads the system clock itself. */
  now: () => number;
  log: Logger;
  /** Absent when no SMTP server is set. */
  mailer?: Mailer;
  adapters: Adapters;
}
