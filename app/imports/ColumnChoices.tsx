import { xor } from 'es-toolkit';
import { useState, type ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { Button } from '@/components/ui/Button';
import { Icon } from '@/components/ui/Icon';
import { Card, Row } from '@/components/ui/Layout';
import { ListRow, SectionHeader } from '@/components/ui/ListRow';
import { PickerDialog, Select } from '@/components/ui/Select';
import { Text } from '@/components/ui/Text';
import { FIELD_LABELS, headersOf, isShape, KINDS, type Field, type Kind } from '@/domain/imports/fields';

import type { Choices, Previewed } from './draft';
import { EncodingChoice } from './EncodingChoice';

const PLACE_FIELDS: Field[] = ['lat', 'lon', 'position', 'geometry', 'radius_m'];
const JOINED_FIELDS: Field[] = ['external_id', 'groups', 'tags'];
/** Only Lapwing's own exports have these. */
const EXPORT_FIELDS: Field[] = ['lapwing_id', 'channels'];

interface ColumnChoicesProps {
  kind: Kind;
  result: Previewed;
  choices: Choices;
  onChoose(choices: Choices): void;
}

export function ColumnChoices({ kind, result, choices, onChoose }: ColumnChoicesProps): ReactNode {
  const { columns, sheets, sheet, encoding, has_geometry: hasGeometry } = result.preview;
  const [edited, setEdited] = useState<Field>();
  const [showsAll, setShowsAll] = useState(false);
  const mapping = { ...result.mapping, ...choices.mapping };
  const essential: Field[] = isShape(kind) ? ['name', 'geometry'] : ['name', 'lat', 'lon'];
  const fields = KINDS[kind].fields.filter(
    (field) => field in mapping || !(EXPORT_FIELDS.includes(field) || (hasGeometry && PLACE_FIELDS.includes(field))),
  );
  const shown = fields.filter((field) => showsAll || field in mapping || essential.includes(field));
  const exampleOf = (header: string): string | undefined =>
    columns.find((column) => column.header === header)?.examples[0];

  function pick(field: Field, header: string | null): void {
    const joins = header !== null && JOINED_FIELDS.includes(field);
    // Columns that are in sight stay put, so that one change never shifts another.
    onChoose({ mapping: { ...mapping, [field]: joins ? xor(headersOf(mapping, field), [header]) : header } });
    if (!joins) setEdited(undefined);
  }

  return (
    <>
      <SectionHeader
        title="Columns"
        detail={`${new Set(fields.flatMap((field) => headersOf(mapping, field))).size} of ${columns.length} used`}
      />
      {sheets.length > 1 && (
        <Select
          label="Sheet"
          options={sheets.map((name) => ({ value: name, label: name }))}
          value={choices.sheet ?? sheet ?? undefined}
          onChange={(name) => onChoose({ sheet: name, mapping: undefined, answers: undefined })}
        />
      )}
      {encoding && (
        <EncodingChoice
          encoding={encoding}
          chosen={choices.encoding}
          onChange={(name) => onChoose({ encoding: name, mapping: undefined })}
        />
      )}
      <Card flush>
        {shown.map((field) => {
          const headers = headersOf(mapping, field);
          const source = headers.join(' + ') || 'None';
          return (
            <ListRow
              key={field}
              aria-label={`${FIELD_LABELS[field]}: ${source}`}
              title={FIELD_LABELS[field]}
              detail={headers.map(exampleOf).join(' ')}
              trailing={
                <Row gap="xs" style={styles.source}>
                  <Text
                    variant="small"
                    colour={headers.length > 0 ? 'text' : 'muted'}
                    numberOfLines={2}
                    style={styles.header}
                  >
                    {source}
                  </Text>
                  <Icon name="chevron-down" colour="muted" />
                </Row>
              }
              onPress={() => setEdited(field)}
            />
          );
        })}
        {shown.length < fields.length && (
          <Button kind="quiet" label="Use more columns" onPress={() => setShowsAll(true)} />
        )}
      </Card>
      {edited && (
        <PickerDialog
          title={FIELD_LABELS[edited]}
          multiple={JOINED_FIELDS.includes(edited)}
          options={[
            { value: null, label: 'None' },
            ...columns.map(({ header, examples }) => ({ value: header, label: header, detail: examples.join(' · ') })),
          ]}
          selected={headersOf(mapping, edited).length > 0 ? headersOf(mapping, edited) : [null]}
          onPick={(header) => pick(edited, header)}
          onClose={() => setEdited(undefined)}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  source: { maxWidth: '50%' },
  header: { flexShrink: 1, textAlign: 'right' },
});
