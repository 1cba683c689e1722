import { chunk } from 'es-toolkit';

import { updateDevices } from '@/domain/devices/calls';
import { MAX_DEVICES_MARKED_FROM_HISTORY, type SharedMarks } from '@/domain/marks/setting';
import { countOf } from '@/domain/measures/format';
import type { Quantity } from '@/domain/measures/quantities';

import { store } from '../index';
import { submit } from '../queue/sender';
import { toastShown } from '../toasts/slice';
import { changeDevices } from './devices';
import { tellOfChange } from './fleet';

/** A mark that is left empty stays as it is. */
export async function saveSharedMarks(ids: string[], typed: SharedMarks): Promise<void> {
  const marks = { ...typed, low_mark: typed.low_mark ?? undefined, high_mark: typed.high_mark ?? undefined };
  tellOfChange(countOf(ids.length, 'device'), await changeDevices(ids, { marks }));
}

export async function saveUsualMarks(ids: string[], quantity: Quantity): Promise<void> {
  let unmarked = 0;
  let pending = false;
  for (const part of chunk(ids, MAX_DEVICES_MARKED_FROM_HISTORY)) {
    const label = `Set marks on ${countOf(part.length, 'device')}`;
    const saved = await submit(updateDevices, { body: { ids: part, usual_marks: quantity } }, { label });
    if (saved.pending) pending = true;
    else unmarked += part.length - saved.data.count;
  }
  const marked = countOf(ids.length - unmarked, 'device');
  if (unmarked === 0) return tellOfChange(marked, { pending });
  const reason = `${countOf(unmarked, 'has', 'have')} under a week of readings, or readings that never change.`;
  store.dispatch(toastShown(`${marked} changed. ${reason}`, 'warning'));
}
