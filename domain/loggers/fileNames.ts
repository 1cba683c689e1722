import { maxBy, uniq } from 'es-toolkit';

import type { DeviceProfile } from '../devices/schemas';
import { foldText } from '../search';

/** These turn up in a file's name by chance, as a part of its date or its number. */
const TOO_COMMON = /^(.{0,2}|(19|20)\d\d)$/;

function wordsIn(text: string): string[] {
  return foldText(text).match(/[\p{L}\d]+/gu) ?? [];
}

/** Every run of neighbouring words, joined up, so that "Rocky Point" is found in `RockyPoint_Hourly.dat` too. */
function runsIn(fileName: string): string[] {
  const words = wordsIn(fileName);
  return words.flatMap((_first, start) =>
    words.slice(start).map((_last, further) => words.slice(start, start + further + 1).join('')),
  );
}

/** For each file, the one device whose external id or name is in the file's name. */
export function devicesNamedBy(
  fileNames: string[],
  devices: Pick<DeviceProfile, 'id' | 'name' | 'external_id'>[],
): (string | undefined)[] {
  const idsByRun = new Map(fileNames.flatMap(runsIn).map((run): [string, string[]] => [run, []]));
  for (const { id, name, external_id: externalId } of devices) {
    const runs = [name, externalId ?? ''].map((text) => wordsIn(text).join(''));
    for (const run of runs) if (!TOO_COMMON.test(run)) idsByRun.get(run)?.push(id);
  }
  return fileNames.map((fileName) => {
    const found = runsIn(fileName).filter((run) => idsByRun.get(run)?.length);
    // "Weir" is in `Weir upstream.csv` only as a part of another device's name.
    const longest = maxBy(found, ({ length }) => length) ?? '';
    const telling = found.filter((run) => run === longest || !longest.includes(run));
    const ids = uniq(telling.flatMap((run) => idsByRun.get(run) ?? []));
    return ids.length === 1 ? ids[0] : undefined;
  });
}
