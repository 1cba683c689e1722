export type DatabaseFault = 'duplicate' | 'missing_reference' | 'bad_text' | 'deadlock' | 'unavailable';

const FAULT_CODES: [RegExp, DatabaseFault][] = [
  [/^(23505|SQLITE_CONSTRAINT_(UNIQUE|PRIMARYKEY))$/, 'duplicate'],
  [/^(23503|SQLITE_CONSTRAINT_FOREIGNKEY)$/, 'missing_reference'],
  [/^22021$/, 'bad_text'],
  [/^(40P01|40001)$/, 'deadlock'],
  [
    /^(08|53|57|58|25006|SQLITE_(FULL|IOERR|BUSY|ABORT|CANTOPEN|READONLY|NOMEM)|E(CONN|PIPE|TIMEDOUT|NOTFOUND|AI_AGAIN|HOSTUNREACH|NETUNREACH|NOSPC))/,
    'unavailable',
  ],
];

/** The pg client reports these without a code. */
const LOST_CONNECTION =
  /^(Connection terminated|timeout exceeded when trying to connect|Client has encountered a connection error)/;

export function databaseFault(error: unknown): DatabaseFault | undefined {
  const { code = '', message = '' } = (error ?? {}) as Partial<NodeJS.ErrnoException>;
  return LOST_CONNECTION.test(message) ? 'unavailable' : FAULT_CODES.find(([pattern]) => pattern.test(code))?.[1];
}
