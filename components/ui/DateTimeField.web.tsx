import dayjs from 'dayjs';
import type { ReactNode } from 'react';
import { View } from 'react-native';

import { FONT } from '@/constants/fonts';
import { FONT_SIZE, SPACE } from '@/constants/theme';
import { usePalette, useThemeName } from '@/hooks/useTheme';

import { Field, useFieldBox, type DateTimeFieldProps } from './TextField';

const INPUT_STYLE = {
  flex: 1,
  minWidth: 0,
  height: 46,
  border: 0,
  background: 'none',
  paddingRight: SPACE.m,
  fontFamily: FONT.regular,
  fontSize: FONT_SIZE.body,
};

export function DateTimeField({ value, onChange, ...field }: DateTimeFieldProps): ReactNode {
  return (
    <Field {...field}>
      <View style={useFieldBox(field.error)}>
        <input
          type="datetime-local"
          aria-label={field.label}
          max="9999-12-31T23:59"
          value={dayjs(value).format('YYYY-MM-DDTHH:mm')}
          onChange={({ target }) => target.value && onChange(new Date(target.value).toISOString())}
          style={{ ...INPUT_STYLE, color: usePalette().text, colorScheme: useThemeName() }}
        />
      </View>
    </Field>
  );
}
