import { useRef, useState } from 'react';

import { failureOf } from '@/store/server/http';
import { toastShown } from '@/store/toasts/slice';

import { useAppDispatch } from './useStore';

/** For a button outside a form: runs one at a time, tells when it is busy, and shows a failure as a toast. */
export function useAction<Args extends unknown[]>(
  action: (...args: Args) => Promise<unknown>,
): [run: (...args: Args) => Promise<void>, busy: boolean] {
  const dispatch = useAppDispatch();
  const [busy, setBusy] = useState(false);
  const running = useRef(false);
  async function run(...args: Args): Promise<void> {
    if (running.current) return;
    running.current = true;
    setBusy(true);
    await action(...args).catch((error: unknown) => dispatch(toastShown(failureOf(error).message, 'alarm')));
    running.current = false;
    setBusy(false);
  }
  return [run, busy];
}
