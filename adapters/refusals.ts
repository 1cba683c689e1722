import { SenderRefusal } from '@/api/platform/adapters';

const GONE = 410;

/** A gateway's answer as one line of plain text, without any of `secrets` that it may have repeated. */
export async function refusalOf(response: Response, secrets: string[]): Promise<SenderRefusal> {
  let words = await response.text();
  for (const secret of secrets) words = words.replaceAll(secret, '…');
  const line = `${response.status} ${words}`.replace(/<[^<>]*>/g, ' ').replace(/[\s\p{Cc}]+/gu, ' ');
  return new SenderRefusal(line.trim(), response.status === GONE);
}

/** Only the code is passed on to the log, because the address can hold a password. */
export function unreachable(setting: string, { name, cause }: Error): Error {
  return new Error(`${setting} could not be reached (${(cause as NodeJS.ErrnoException | undefined)?.code ?? name})`);
}
