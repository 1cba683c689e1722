import { readFileSync } from 'node:fs';
import { join } from 'node:path';

/** The first block of code under a heading of a page in docs/. */
export function exampleUnder(page: string, heading: string): string {
  const [, section] = readFileSync(join(__dirname, '../../docs', page), 'utf8').split(`# ${heading}\n`);
  return /```\w*\n(.*?)```/s.exec(section)[1];
}
