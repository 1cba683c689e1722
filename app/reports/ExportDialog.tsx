import { useState, type ReactNode } from 'react';

import { Dialog } from '@/components/ui/Dialog';
import { Card } from '@/components/ui/Layout';
import { Notice, Progress } from '@/components/ui/States';
import { countOf } from '@/domain/measures/format';
import { getExport } from '@/domain/reports/calls';
import { MAX_ROWS_IN_A_FILE, type Export } from '@/domain/reports/schemas';
import { useRead } from '@/hooks/useRead';

import { FileRow } from './FileRow';

const POLL_MS = 700;
/** A larger file waits for a tap, as it may be too much for the signal at hand. */
const MOST_BYTES_UNASKED = 20e6;

function Outcome({ status, error, rows, expected_rows: expected, files }: Export): ReactNode {
  if (status === 'running')
    return (
      <Progress
        label={`${countOf(rows, 'row')} written`}
        fraction={rows > 0 ? Math.min(1, rows / expected) : undefined}
      />
    );
  if (error) return <Notice tone="alarm" text={error} />;
  if (files.length === 0)
    return <Notice tone="warning" text="These channels have no readings in this range. Try a longer one." />;
  return (
    <>
      {files.length > 1 && (
        <Notice
          text={`A file holds up to ${countOf(MAX_ROWS_IN_A_FILE, 'row')}, so there are ${files.length} to save.`}
        />
      )}
      <Card flush>
        {files.map((file) => (
          <FileRow key={file.id} file={file} atOnce={files.length === 1 && file.size <= MOST_BYTES_UNASKED} />
        ))}
      </Card>
    </>
  );
}

/** Follows an export until its files are ready. */
export function ExportDialog({ started, onClose }: { started: Export; onClose(): void }): ReactNode {
  const [latest, setLatest] = useState(started);
  const { data, failure } = useRead(getExport, latest.status === 'running' ? { params: started } : null, {
    everyMs: POLL_MS,
  });
  if (data && data !== latest) setLatest(data);
  return (
    <Dialog title={latest.status === 'running' ? 'Exporting' : 'Your export'} onClose={onClose}>
      <Outcome {...latest} />
      {failure && <Notice tone="warning" text={failure.message} />}
    </Dialog>
  );
}
