import DateTimePicker, { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import type { ReactNode } from 'react';
import { Platform } from 'react-native';

import { formatMoment } from '@/domain/clockText';
import { currentLocale } from '@/domain/locale';
import { useThemeName } from '@/hooks/useTheme';

import { Row } from './Layout';
import { PickerField } from './Select';
import { Field, type DateTimeFieldProps } from './TextField';

export function DateTimeField({ value, onChange, ...field }: DateTimeFieldProps): ReactNode {
  const theme = useThemeName();
  const choose = (_event: unknown, chosen: Date): void => onChange(chosen.toISOString());
  if (Platform.OS === 'ios') {
    return (
      <Field {...field}>
        <Row>
          <DateTimePicker
            accessibilityLabel={field.label}
            mode="datetime"
            themeVariant={theme}
            value={new Date(value)}
            onValueChange={choose}
          />
        </Row>
      </Field>
    );
  }
  // Android has no picker for both, so the time follows the date.
  const askTime = (_event: unknown, date: Date): void =>
    DateTimePickerAndroid.open({ mode: 'time', value: date, is24Hour: !currentLocale().hour12, onValueChange: choose });
  const askDate = (): void =>
    DateTimePickerAndroid.open({ mode: 'date', value: new Date(value), onValueChange: askTime });
  return <PickerField {...field} icon="calendar-clock" text={formatMoment(value)} onPress={askDate} />;
}
