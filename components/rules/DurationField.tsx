import { useState, type ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { SPACE } from '@/constants/theme';
import { MAX_PERIOD_S } from '@/domain/alerts/schemas';
import { formatInterval } from '@/domain/measures/format';

import { Icon } from '../ui/Icon';
import { PickerDialog } from '../ui/Select';
import { Text } from '../ui/Text';
import { NumberField, type FieldProps } from '../ui/TextField';
import { Touchable } from '../ui/Touchable';

const MINUTES = { value: 60, label: 'minutes' };
const TIME_UNITS = [
  { value: 1, label: 'seconds' },
  MINUTES,
  { value: 3600, label: 'hours' },
  { value: 86_400, label: 'days' },
];

interface DurationFieldProps extends Omit<FieldProps, 'error'> {
  /** In seconds, and NaN while the text is no number. */
  value: number;
  onChange(seconds: number): void;
  least?: number;
}

function faultOf(seconds: number, least: number): string | undefined {
  if (Number.isNaN(seconds)) return 'Enter a number';
  if (seconds < least) return `Use at least ${formatInterval(least)}`;
  return seconds > MAX_PERIOD_S ? `Use at most ${formatInterval(MAX_PERIOD_S)}` : undefined;
}

/** A length of time, typed as a number beside its unit. */
export function DurationField({ value, onChange, least = 0, ...field }: DurationFieldProps): ReactNode {
  const [typed, setTyped] = useState<{ amount: number | null; unitS: number; seconds: number }>();
  const [choosing, setChoosing] = useState(false);
  const roundest = TIME_UNITS.findLast((unit) => value > 0 && value % unit.value === 0) ?? MINUTES;
  const { amount, unitS } =
    typed && Object.is(typed.seconds, value)
      ? typed
      : { amount: value / roundest.value || null, unitS: roundest.value };
  const unitLabel = TIME_UNITS.find((unit) => unit.value === unitS)?.label;

  function change(newAmount: number | null, newUnitS: number): void {
    const seconds = Math.round((newAmount ?? 0) * newUnitS);
    setTyped({ amount: newAmount, unitS: newUnitS, seconds });
    onChange(seconds);
  }

  return (
    <>
      <NumberField
        {...field}
        placeholder={least === 0 ? 'At once' : undefined}
        error={faultOf(value, least)}
        value={amount}
        onChange={(newAmount) => change(newAmount, unitS)}
        trailing={
          <Touchable aria-label={`Unit of time: ${unitLabel}`} onPress={() => setChoosing(true)} style={styles.unit}>
            <Text>{amount === 1 ? unitLabel?.replace(/s$/, '') : unitLabel}</Text>
            <Icon name="chevron-down" colour="muted" />
          </Touchable>
        }
      />
      {choosing && (
        <PickerDialog
          title="Unit of time"
          options={TIME_UNITS}
          selected={[unitS]}
          onPick={(picked) => change(amount, picked)}
          onClose={() => setChoosing(false)}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  unit: { flexDirection: 'row', alignItems: 'center', gap: SPACE.xs, paddingHorizontal: SPACE.m },
});
