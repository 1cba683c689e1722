import { useState, type ReactNode } from 'react';

import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Layout';
import { Screen } from '@/components/ui/Screen';
import { EmptyState } from '@/components/ui/States';
import { MAX_LOGGER_FILE_BYTES, megabytes } from '@/domain/imports/limits';
import { sortByName } from '@/domain/search';
import { useAction } from '@/hooks/useAction';
import type { ScreenProps } from '@/hooks/useAppNavigation';
import { useEntity } from '@/hooks/useEstate';
import { pickFiles, type PickedFile } from '@/store/platform/files';

import { ConnectionNotice } from '../ConnectionNotice';
import { checkSize } from '../draft';
import type { FileOutcome } from './draft';
import { Imported } from './Imported';
import { PastImports } from './PastImports';
import { ReviewFiles } from './ReviewFiles';

export function ImportReadingsScreen({ route: { params } }: ScreenProps<'ImportReadings'>): ReactNode {
  const device = useEntity('devices', params?.deviceId);
  const [picked, setPicked] = useState<{ files: PickedFile[]; count: number; outcomes?: FileOutcome[] }>();
  const [pick] = useAction(async () => {
    const files = sortByName(await pickFiles());
    for (const file of files) checkSize(file, MAX_LOGGER_FILE_BYTES);
    if (files.length > 0) setPicked((last) => ({ files, count: (last?.count ?? 0) + 1 }));
  });

  if (picked && !picked.outcomes) {
    return (
      <ReviewFiles
        key={picked.count}
        files={picked.files}
        deviceId={params?.deviceId}
        onPick={pick}
        onDone={(outcomes) => setPicked({ ...picked, outcomes })}
      />
    );
  }
  return (
    <Screen title="Import readings">
      <ConnectionNotice job="Importing" />
      {picked?.outcomes ? (
        <Imported files={picked.files} outcomes={picked.outcomes} onPick={pick} />
      ) : (
        <Card flush>
          <EmptyState
            icon="chart-timeline-variant"
            title={device ? `Add history to ${device.name}` : 'Add history from logger files'}
            text={`TOA5, CSV, text or XLSX files as the logger wrote them, up to ${megabytes(MAX_LOGGER_FILE_BYTES)} each. You see a preview first. Nothing is doubled, and no alert is raised.`}
          >
            <Button icon="file-upload" label="Choose files" onPress={pick} />
          </EmptyState>
        </Card>
      )}
      <PastImports deviceId={params?.deviceId} onUndone={() => setPicked(undefined)} />
    </Screen>
  );
}
