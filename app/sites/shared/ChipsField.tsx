import { xor } from 'es-toolkit';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { Chip, type Option } from '@/components/ui/Choices';
import { Row } from '@/components/ui/Layout';
import { Field, type FieldProps } from '@/components/ui/TextField';
import type { Tone } from '@/constants/theme';

interface ChipsFieldProps<Value> extends FieldProps {
  options: readonly (Option<Value> & { tone?: Tone })[];
  value: Value[];
  onChange(value: Value[]): void;
}

/** Any number out of a few choices, all in sight. */
export function ChipsField<Value extends string>({
  options,
  value,
  onChange,
  ...field
}: ChipsFieldProps<Value>): ReactNode {
  return (
    <Field {...field}>
      <Row wrap role="group" aria-label={field.label} style={styles.chips}>
        {options.map((option) => (
          <Chip
            key={option.value}
            label={option.label}
            icon={option.icon}
            iconColour={option.tone}
            selected={value.includes(option.value)}
            onPress={() => onChange(xor(value, [option.value]))}
          />
        ))}
      </Row>
    </Field>
  );
}

const styles = StyleSheet.create({ chips: { rowGap: 0 } });
