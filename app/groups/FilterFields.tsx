import { difference } from 'es-toolkit';
import { useMemo, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { Row } from '@/components/ui/Layout';
import { MultiSelect } from '@/components/ui/Select';
import type { DeviceFilter } from '@/domain/groups/schemas';
import { useEstate } from '@/hooks/useEstate';

import { FILTER_PARTS, type FilterPart } from './filterParts';

interface FilterFieldsProps {
  value: DeviceFilter;
  onChange(filter: DeviceFilter): void;
}

function PartField({ part, value: filter, onChange }: FilterFieldsProps & { part: FilterPart }): ReactNode {
  const estate = useEstate('sites', 'projects', 'devices');
  const chosen: string[] | undefined = filter[part.key];
  const known = useMemo(() => part.optionsIn(estate), [part, estate]);
  // A tag or a site that has since gone must still be listed, to be taken out.
  const options = useMemo(() => {
    if (!chosen?.length) return known;
    const gone = difference(
      chosen,
      known.map(({ value }) => value),
    );
    return [...gone.map((value) => ({ value, label: part.nameOf(value, estate) })), ...known];
  }, [known, chosen, part, estate]);
  if (options.length === 0) return null;
  return (
    <View style={styles.part}>
      <MultiSelect
        label={part.label}
        placeholder="Any"
        options={options}
        value={chosen}
        onChange={(values) => onChange({ ...filter, [part.key]: values })}
      />
    </View>
  );
}

export function FilterFields(props: FilterFieldsProps): ReactNode {
  return (
    <Row wrap style={styles.parts}>
      {FILTER_PARTS.map((part) => (
        <PartField key={part.key} part={part} {...props} />
      ))}
    </Row>
  );
}

const styles = StyleSheet.create({
  parts: { alignItems: 'flex-start' },
  part: { flexGrow: 1, flexShrink: 1, flexBasis: 150 },
});
