import type { ReactNode } from 'react';

import { Button } from '@/components/ui/Button';
import { CheckMark } from '@/components/ui/CheckMark';
import { Card } from '@/components/ui/Layout';
import { ListRow, SectionHeader } from '@/components/ui/ListRow';
import { Select } from '@/components/ui/Select';
import { countOf } from '@/domain/measures/format';
import type { PickedFile } from '@/store/platform/files';

import type { FileOutcome } from './draft';
import { daysText } from './wording';

/** More would push the preview out of sight. */
const MOST_LISTED = 4;

interface FileListProps {
  files: PickedFile[];
  outcomes: (FileOutcome | undefined)[];
  /** The files whose dates are in question. */
  unanswered: number[];
  timeZone: string;
  shown: number;
  onShow(index: number): void;
  onPick(): void;
}

export function FileList({ files, outcomes, unanswered, timeZone, shown, onShow, onPick }: FileListProps): ReactNode {
  function detailOf(index: number): string | undefined {
    const { result, failure } = outcomes[index] ?? {};
    if (failure) return 'Cannot be read';
    if (unanswered.includes(index)) return 'Needs an answer about its dates';
    return result && (result.from && result.to ? daysText(result.from, result.to, timeZone) : 'No readings');
  }
  const options = files.map(({ name }, value) => ({
    value,
    label: name,
    detail: detailOf(value),
    icon: outcomes[value]?.failure ? ('file-alert-outline' as const) : ('file-document-outline' as const),
  }));
  const unreadable = outcomes.filter((outcome) => outcome?.failure).length;
  return (
    <>
      <SectionHeader
        title={countOf(files.length, 'file')}
        action={<Button kind="quiet" label="Change" onPress={onPick} />}
      />
      {files.length > MOST_LISTED ? (
        <Select
          label="Preview of"
          error={unreadable > 0 ? `${countOf(unreadable, 'file')} cannot be read` : undefined}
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
