import { sumBy, uniq } from 'es-toolkit';
import type { ReactNode } from 'react';

import { Button } from '@/components/ui/Button';
import { Row } from '@/components/ui/Layout';
import { Notice } from '@/components/ui/States';
import { countOf } from '@/domain/measures/format';
import { useAppNavigation } from '@/hooks/useAppNavigation';
import type { PickedFile } from '@/store/platform/files';

import type { FileOutcome } from './draft';
import { ReadingCounts } from './ReadingCounts';

const CUT_OFF = 'The connection was lost. Import it again: nothing is doubled.';

interface ImportedProps {
  files: PickedFile[];
  outcomes: FileOutcome[];
  onPick(): void;
}

export function Imported({ files, outcomes, onPick }: ImportedProps): ReactNode {
  const navigation = useAppNavigation();
  const imported = outcomes.flatMap(({ result }, index) => (result ? { name: files[index].name, result } : []));
  const accepted = sumBy(imported, ({ result }) => result.accepted);
  const deviceIds = uniq(
    imported.flatMap(({ result }) => result.mapping.stations.flatMap((station) => station.device_id ?? [])),
  );
  return (
    <>
      {imported.length > 0 && (
        <Notice tone="ok" text={`Imported ${countOf(accepted, 'reading')} from ${countOf(imported.length, 'file')}.`} />
      )}
      {outcomes.map(
        ({ failure }, index) =>
          failure && (
            <Notice
              key={index}
              tone="alarm"
              text={`${files[index].name}: ${failure.status === 0 ? CUT_OFF : failure.message}`}
            />
          ),
      )}
      <ReadingCounts files={imported} />
      <Row>
        <Button fill kind="secondary" label="Import more" onPress={onPick} />
        {deviceIds.length === 1 && (
          <Button
            fill
            label="Open the device"
            onPress={() => navigation.navigate('DeviceDetail', { id: deviceIds[0] })}
          />
        )}
      </Row>
    </>
  );
}
