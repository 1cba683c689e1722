import { useState, type ReactNode } from 'react';

import { Button } from '../ui/Button';

const ROWS_IN_A_STEP = 25;

/** The first few of a ranked list, and a button for more. */
export function ShortList<Item>({
  items,
  atFirst,
  last,
  children,
}: {
  items: Item[];
  atFirst: number;
  /** Shown under the last row. */
  last?: ReactNode;
  children(item: Item): ReactNode;
}): ReactNode {
  const [added, setAdded] = useState(0);
  const count = atFirst + added;
  // A button is no shorter than the one row that it would hide.
  const shown = items.length === count + 1 ? items : items.slice(0, count);
  const more = Math.min(ROWS_IN_A_STEP, items.length - shown.length);
  return (
    <>
      {shown.map(children)}
      {more > 0 ? <Button kind="quiet" label={`Show ${more} more`} onPress={() => setAdded(added + more)} /> : last}
    </>
  );
}
