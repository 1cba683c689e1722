import { uniqBy } from 'es-toolkit';
import type { ReactNode } from 'react';

import { Select } from '@/components/ui/Select';
import type { Preview } from '@/domain/imports/calls';

const ENCODINGS = Object.entries({
  'utf-8': 'Unicode (UTF-8)',
  'windows-1252': 'Western European',
  'windows-1250': 'Central European',
  'windows-1257': 'Baltic',
  'windows-1251': 'Cyrillic',
  'windows-1253': 'Greek',
  'windows-1254': 'Turkish',
  'windows-1255': 'Hebrew',
  'windows-1256': 'Arabic',
  'windows-1258': 'Vietnamese',
  cp874: 'Thai',
  cp932: 'Japanese',
  cp949: 'Korean',
  gb18030: 'Simplified Chinese',
  big5: 'Traditional Chinese',
  macintosh: 'Western European (Mac)',
  cp850: 'Western European (DOS)',
  'utf-16': 'Unicode (UTF-16)',
}).map(([value, label]) => ({ value, label, detail: value }));

interface EncodingChoiceProps {
  encoding: NonNullable<Preview['encoding']>;
  chosen: string | undefined;
  onChange(name: string): void;
}

export function EncodingChoice({ encoding: { name, example }, chosen, onChange }: EncodingChoiceProps): ReactNode {
  return (
    <Select
      label="Text encoding"
      hint={example && `Choose another if “${example}” is misspelt.`}
      options={uniqBy([...ENCODINGS, { value: name, label: name.toUpperCase() }], ({ value }) => value)}
      value={chosen ?? name}
      onChange={onChange}
    />
  );
}
