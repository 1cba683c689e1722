import { range } from 'es-toolkit';
import type { ReactNode } from 'react';

import { TimeZoneSelect } from '@/components/TimeZoneSelect';
import type { Option } from '@/components/ui/Choices';
import { SectionHeader } from '@/components/ui/ListRow';
import { Select } from '@/components/ui/Select';
import { Text } from '@/components/ui/Text';
import type { ReadingResult } from '@/domain/loggers/calls';
import { offsetText, standardOffset } from '@/domain/loggers/zones';
import { HOUR } from '@/domain/time';
import { useNow } from '@/hooks/useNow';

import { EncodingChoice } from '../EncodingChoice';
import type { FileChoices } from './draft';

const OFFSET_HOURS = [...range(-12, 15), -9.5, -3.5, 3.5, 4.5, 5.5, 5.75, 6.5, 9.5, 10.5, 12.75].sort((a, b) => a - b);
const DECIMAL_MARKS = [
  { value: '.', label: 'Point, as in 1.5' },
  { value: ',', label: 'Comma, as in 1,5' },
] as const;

function offsetOption(offset: number, detail?: string): Option<string> {
  return { value: offsetText(offset), label: `UTC${offsetText(offset)} all year`, detail };
}

interface ZoneChoiceProps {
  mapping: ReadingResult['mapping'];
  siteZone: string;
  chosen: string | undefined;
  onChoose(zone: string): void;
}

export function ZoneChoice({ mapping, siteZone, chosen, onChoose }: ZoneChoiceProps): ReactNode {
  const now = useNow();
  if (mapping.timezone_stated)
    return (
      <Text variant="small" colour="muted">
        The file states its own time zone ({mapping.timezone}).
      </Text>
    );
  return (
    <TimeZoneSelect
      label="The logger's clock"
      hint="Many loggers keep standard time all year. If this one does, choose a fixed offset."
      leading={[
        {
          value: siteZone,
          label: siteZone.replaceAll('_', ' '),
          detail: "The site's local time, with any summer time",
        },
        offsetOption(standardOffset(siteZone, now), "The site's standard time"),
        ...OFFSET_HOURS.map((hours) => offsetOption(hours * HOUR)),
      ]}
      value={chosen ?? mapping.timezone ?? undefined}
      onChange={onChoose}
    />
  );
}

interface FileSettingsProps {
  result: ReadingResult;
  chosen: FileChoices;
  onChoose(choices: FileChoices): void;
}

export function FileSettings({ result: { mapping, preview }, chosen, onChoose }: FileSettingsProps): ReactNode {
  const sheets = preview?.sheets ?? [];
  const texts = [
    ...mapping.columns.flatMap(({ column, unit }) => [column, unit ?? '']),
    ...mapping.stations.map(({ name }) => name),
  ];
  const example = texts.find((text) => /[^ -~]/.test(text)) ?? '';
  const named = (value: string): Option<string> => ({ value, label: value });
  return (
    <>
      <SectionHeader title="How this file is read" />
      {sheets.length > 1 && (
        <Select
          label="Sheet"
          options={sheets.map(named)}
          value={chosen.sheet ?? mapping.sheet}
          onChange={(sheet) => onChoose({ sheet, station_column: undefined })}
        />
      )}
      <Select
        label="Station column"
        options={[
          { value: '', label: 'None', detail: 'All rows are of one device' },
          ...(preview?.headers ?? []).map(named),
        ]}
        value={chosen.station_column ?? mapping.station_column ?? ''}
        onChange={(column) => onChoose({ station_column: column })}
      />
      {(chosen.decimal_mark || !mapping.decimal_mark) && (
        <Select
          label="Decimal mark"
          options={DECIMAL_MARKS}
          value={chosen.decimal_mark}
          onChange={(mark) => onChoose({ decimal_mark: mark })}
        />
      )}
      {mapping.encoding !== undefined && !!(example || chosen.encoding) && (
        <EncodingChoice
          encoding={{ name: mapping.encoding, example }}
          chosen={chosen.encoding}
          onChange={(encoding) => onChoose({ encoding })}
        />
      )}
    </>
  );
}
