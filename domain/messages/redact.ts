import { foldName, SECRET_NAME } from './names';

const MAX_SHOWN_LENGTH = 8000;
const REMOVED = '(removed)';

// A value may have lost its end where the text was cut.
const JSON_FIELD = /"([^"\\]{1,60})"(\s*:\s*)(?:"(?:[^"\\]|\\.)*"?|[\w.+-]+)/g;
const FORM_FIELD = /(^|[?&])([\w.-]{1,60})=[^&"\s]*/g;
const LAPWING_KEY = /lw[a-z]_[\w-]{20,}/g;
const MAY_HOLD_A_SECRET = /key|pass|pwd|psk|auth|secret|token|lw[a-z]_/i;

/** The start of a JSON or form message, without its passwords and keys. It need not be well formed. */
export function withoutSecrets(text: string): string {
  const start = text.length > MAX_SHOWN_LENGTH ? `${text.slice(0, MAX_SHOWN_LENGTH)}…` : text;
  if (!MAY_HOLD_A_SECRET.test(start)) return start;
  const isSecret = (name: string): boolean => SECRET_NAME.test(foldName(name));
  return start
    .replace(JSON_FIELD, (field, name: string, colon: string) =>
      isSecret(name) ? `"${name}"${colon}"${REMOVED}"` : field,
    )
    .replace(FORM_FIELD, (field, lead: string, name: string) => (isSecret(name) ? `${lead}${name}=${REMOVED}` : field))
    .replace(LAPWING_KEY, REMOVED);
}
