import { sumBy } from 'es-toolkit';
import type { ReactNode } from 'react';

import { Row } from '@/components/ui/Layout';
import type { ReadingResult } from '@/domain/loggers/calls';

import { Count } from '../Outcome';
import { byReason } from '../RowsDialog';

export function ReadingCounts({ files }: { files: { name: string; result: ReadingResult }[] }): ReactNode {
  const total = (field: 'accepted' | 'duplicates' | 'skipped_count'): number =>
    sumBy(files, ({ result }) => result[field]);
  const skipped = files.flatMap(({ name, result }) =>
    result.skipped.map(({ row, reason }) => ({ row, reason: files.length > 1 ? `${name}: ${reason}` : reason })),
  );
  return (
    <Row wrap>
      <Count label="New" colour="ok" count={total('accepted')} />
      <Count label="Already there" colour="info" count={total('duplicates')} />
      <Count label="Skipped" colour="warning" count={total('skipped_count')} rows={byReason(skipped)} />
    </Row>
  );
}
