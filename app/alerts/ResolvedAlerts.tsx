import { useState, type ReactNode } from 'react';

import { ReadView } from '@/components/ReadView';
import { Button } from '@/components/ui/Button';
import { Row } from '@/components/ui/Layout';
import { EmptyState } from '@/components/ui/States';
import { listAlerts } from '@/domain/alerts/calls';
import type { Severity } from '@/domain/alerts/schemas';
import { useRead } from '@/hooks/useRead';

import { AlertList } from './AlertList';

/** The history, a page at a time. The newest page is kept for offline use. */
export function ResolvedAlerts({ severity }: { severity: Severity | undefined }): ReactNode {
  const [cursors, setCursors] = useState<string[]>([]);
  const [cursor, ...earlier] = cursors;
  const read = useRead(listAlerts, { query: { state: 'resolved', severity, cursor } }, cursor ? {} : { cache: true });
  return (
    <ReadView read={read}>
      {({ items, next_cursor: next }) =>
        items.length === 0 ? (
          <EmptyState icon="history" title="Nothing resolved yet" text="Alerts move here once they are over." />
        ) : (
          <AlertList
            key={cursor}
            alerts={items}
            footer={
              <Row>
                {!!cursor && <Button fill kind="quiet" label="Newer" onPress={() => setCursors(earlier)} />}
                {!!next && <Button fill kind="quiet" label="Older" onPress={() => setCursors([next, ...cursors])} />}
              </Row>
            }
          />
        )
      }
    </ReadView>
  );
}
