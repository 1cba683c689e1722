import type { ReactNode } from 'react';

import { Button } from '@/components/ui/Button';
import { CheckMark } from '@/components/ui/CheckMark';
import { Card } from '@/components/ui/Layout';
import { ListRow, SectionHeader } from '@/components/ui/ListRow';
import { Select } from '@/components/ui/Select';
import { countOf } from '@/domain/measures/format';
import { useEstate } from '@/hooks/useEstate';
import type { PickedFile } from '@/store/platform/files';

import { lacksDevice, type FileOutcome } from './draft';
import { daysText } from './wording';

/** More would push the preview out of sight. */
const MOST_LISTED = 4;

interface FileListProps {
  files: PickedFile[];
  outcomes: (FileOutcome | undefined)[];
  /** Where each file has a device of its own. */
  deviceIds: (string | undefined)[];
  /** The files whose dates are in question. */
  unanswered: number[];
  timeZone: string;
  shown: number;
  onShow(index: number): void;
  onPick(): void;
}

export function FileList(props: FileListProps): ReactNode {
  const { files, outcomes, deviceIds, unanswered, timeZone, shown, onShow, onPick } = props;
  const { devices } = useEstate('devices');
  function detailOf(index: number): string | undefined {
    const { result, failure } = outcomes[index] ?? {};
    if (failure) return 'Cannot be read';
    if (lacksDevice(result)) return 'Needs a device';
    if (unanswered.includes(index)) return 'Needs an answer about its dates';
    return result && (result.from && result.to ? daysText(result.from, result.to, timeZone) : 'No readings');
  }
  const options = files.map(({ name }, value) => ({
    value,
    label: name,
    detail: [devices.get(deviceIds[value] ?? '')?.name, detailOf(value)].filter(Boolean).join('\n') || undefined,
    icon: outcomes[value]?.failure ? ('file-alert-outline' as const) : ('file-document-outline' as const),
  }));
  const leftOut = outcomes.filter((outcome) => outcome?.failure ?? lacksDevice(outcome?.result)).length;
  return (
    <>
      <SectionHeader
        title={countOf(files.length, 'file')}
        action={<Button kind="quiet" label="Change" onPress={onPick} />}
      />
      {files.length > MOST_LISTED ? (
        <Select
          label="Preview of"
          error={leftOut > 0 ? `${countOf(leftOut, 'file')} will be left out. This list says why.` : undefined}
          options={options}
          value={shown}
          onChange={onShow}
        />
      ) : (
        <Card flush role="radiogroup" aria-label="Preview of">
          {options.map(({ value, label, ...option }) => (
            <ListRow
              key={value}
              role="radio"
              aria-checked={value === shown}
              title={label}
              {...option}
              trailing={<CheckMark kind="radio" checked={value === shown} />}
              onPress={() => onShow(value)}
            />
          ))}
        </Card>
      )}
    </>
  );
}
