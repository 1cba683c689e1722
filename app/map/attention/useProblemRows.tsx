import { xor } from 'es-toolkit';
import { useMemo, useState, type ReactElement } from 'react';

import { foldProblems, type Problem, type ProblemGroup } from '@/domain/map/problems';
import type { MapTarget } from '@/map/protocol';

import { ProblemGroupRow } from './ProblemGroupRow';
import { ProblemRow } from './ProblemRow';

type Row = ProblemGroup | { key: string; problem: Problem; inGroup: boolean };

/** Problems as rows, in which those that are alike are folded into one until it is opened. */
export function useProblemRows(
  problems: Problem[],
  rowProps: { showSite?: boolean; onShow(target: MapTarget): void },
): { rows: Row[]; renderRow(row: Row): ReactElement } {
  const [openKeys, setOpenKeys] = useState<string[]>([]);
  const rows = useMemo(
    () =>
      foldProblems(problems).flatMap((entry): Row[] => {
        if (!('problems' in entry)) return [{ key: entry.key, problem: entry, inGroup: false }];
        const members = openKeys.includes(entry.key) ? entry.problems : [];
        return [entry, ...members.map((problem) => ({ key: problem.key, problem, inGroup: true }))];
      }),
    [problems, openKeys],
  );
  const renderRow = (row: Row): ReactElement =>
    'problems' in row ? (
      <ProblemGroupRow
        key={row.key}
        group={row}
        open={openKeys.includes(row.key)}
        onToggle={() => setOpenKeys(xor(openKeys, [row.key]))}
      />
    ) : (
      <ProblemRow key={row.key} problem={row.problem} inGroup={row.inGroup} {...rowProps} />
    );
  return { rows, renderRow };
}
