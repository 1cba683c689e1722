import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { Chip, type Option } from '@/components/ui/Choices';
import { Row } from '@/components/ui/Layout';
import { Select } from '@/components/ui/Select';
import type { CalculationType } from '@/domain/calculations/schemas';
import { CALCULATION_TYPES } from '@/domain/calculations/types';

const FAMILIES: Option<CalculationType>[] = [
  { value: 'tank', label: 'Tank' },
  { value: 'scale', label: 'Scale' },
  { value: 'table', label: 'Table' },
  { value: 'dew_point', label: 'Weather' },
  { value: 'root_zone', label: 'Root zone' },
  { value: 'formula', label: 'Formula' },
];

const WEATHER_USES: [CalculationType, string][] = [
  ['dew_point', 'How far a clear night can cool'],
  ['wet_bulb', 'When to start frost sprinklers'],
  ['delta_t', 'Whether it is fit to spray'],
  ['vpd', 'How hard the air pulls on leaves'],
  ['et0', 'The water that grass used each day'],
  ['degree_days', 'Warmth for crops and pests, each day'],
  ['chill_hours', 'Hours from 0 to 7.2 °C, each day'],
  ['chill_portions', 'Winter chill by the Dynamic Model'],
];
const WEATHER_OPTIONS = WEATHER_USES.map(([value, detail]) => ({
  value,
  label: CALCULATION_TYPES[value].label,
  detail,
}));

export function TypeChooser({
  value,
  onChange,
}: {
  value: CalculationType;
  onChange(type: CalculationType): void;
}): ReactNode {
  const isWeather = WEATHER_OPTIONS.some((option) => option.value === value);
  const family = isWeather ? 'dew_point' : value;
  return (
    <>
      <Row wrap style={styles.chips}>
        {FAMILIES.map((option) => (
          <Chip
            key={option.value}
            label={option.label}
            selected={option.value === family}
            onPress={() => option.value !== family && onChange(option.value)}
          />
        ))}
      </Row>
      {isWeather && <Select label="Work out" options={WEATHER_OPTIONS} value={value} onChange={onChange} />}
    </>
  );
}

const styles = StyleSheet.create({ chips: { rowGap: 0 } });
