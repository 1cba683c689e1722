import { debounce } from 'es-toolkit';

import { sortByName } from '@/domain/search';
import { SECOND } from '@/domain/time';

import { runInSlices } from '../timeSlicing';
import { directories } from './directory';
import { replica } from './replica';
import { rollups } from './rollups';

/** Each counted group adds to the cost of every change of status, so the others wait until they come into sight. */
const FIRST_GROUPS = 12;

function* prepareLists(): Generator<void> {
  for (const directory of Object.values(directories)) yield* directory.prepare();
  for (const { id } of sortByName(replica.maps.groups.values()).slice(0, FIRST_GROUPS)) yield void rollups.group(id);
}

/** Once the screen has drawn a new or edited estate, its lists are made ready for when the user opens one. */
export function keepListsReady(): void {
  const prepareSoon = debounce(() => void runInSlices(prepareLists()), SECOND);
  replica.subscribe((change) => (change === 'all' || change.sites || change.devices) && prepareSoon());
}
