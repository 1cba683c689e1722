import { useState, type ReactNode, type Ref } from 'react';
import { Platform, StyleSheet, TextInput, View, type TextInputProps, type ViewStyle } from 'react-native';

import { FONT } from '@/constants/fonts';
import { FONT_SIZE, RADIUS, SPACE } from '@/constants/theme';
import { parseTypedNumber, rivalReadings, withDecimalMark } from '@/domain/locale';
import { usePalette } from '@/hooks/useTheme';

import { IconButton } from './Button';
import { Icon } from './Icon';
import { Column } from './Layout';
import { Text } from './Text';

export interface FieldProps {
  label: string;
  hint?: string;
  error?: string;
}

export interface DateTimeFieldProps extends FieldProps {
  /** An ISO 8601 instant, shown in the phone's time zone. */
  value: string;
  onChange(value: string): void;
}

/** A label above a control, and its hint or error below. */
export function Field({ label, hint, error, children }: FieldProps & { children: ReactNode }): ReactNode {
  return (
    <Column gap="xs">
      <Text variant="label">{label}</Text>
      {children}
      {error ? (
        <Text role="alert" variant="small" colour="alarm">
          {error}
        </Text>
      ) : (
        !!hint && (
          <Text variant="caption" colour="muted">
            {hint}
          </Text>
        )
      )}
    </Column>
  );
}

/** The box of a text field, also worn by the pickers. */
export function useFieldBox(error?: string, focused?: boolean): ViewStyle[] {
  const palette = usePalette();
  return [
    styles.box,
    { backgroundColor: palette.card, borderColor: palette[error ? 'alarm' : focused ? 'accentText' : 'outline'] },
  ];
}

interface InputProps extends Omit<TextInputProps, 'style'> {
  error?: string;
  leading?: ReactNode;
  trailing?: ReactNode;
  boxStyle?: ViewStyle;
  ref?: Ref<TextInput>;
}

function Input({ error, leading, trailing, boxStyle, onFocus, onBlur, ...props }: InputProps): ReactNode {
  const palette = usePalette();
  const [focused, setFocused] = useState(false);
  return (
    <View style={[useFieldBox(error, focused), boxStyle, focused && { borderColor: palette.accentText }]}>
      {leading}
      <TextInput
        placeholderTextColor={palette.muted}
        style={[styles.input, { color: palette.text }, props.multiline && styles.multiline]}
        onFocus={(event) => (setFocused(true), onFocus?.(event))}
        onBlur={(event) => (setFocused(false), onBlur?.(event))}
        {...props}
      />
      {trailing}
    </View>
  );
}

export interface TextFieldProps extends FieldProps, InputProps {
  unit?: string;
}

export function TextField({ label, hint, error, unit, ...props }: TextFieldProps): ReactNode {
  return (
    <Field label={label} hint={hint} error={error}>
      <Input
        aria-label={label}
        error={error}
        trailing={
          !!unit && (
            <Text colour="muted" style={styles.unit}>
              {unit}
            </Text>
          )
        }
        {...props}
      />
    </Field>
  );
}

export interface NumberFieldProps extends Omit<TextFieldProps, 'value' | 'onChange'> {
  /** Null when empty, NaN while the text is no number. */
  value: number | null | undefined;
  onChange(value: number | null): void;
}

const NUMBER_KEYPAD = Platform.select({
  ios: 'numbers-and-punctuation',
  android: 'numeric',
  default: 'default',
} as const);

/** The keypad has a minus sign, because frost is below zero everywhere. */
export function NumberField({ value = null, onChange, error, ...props }: NumberFieldProps): ReactNode {
  const [typed, setTyped] = useState('');
  const text = Object.is(parseTypedNumber(typed), value) ? typed : withDecimalMark(value ?? '');
  const readings = rivalReadings(text);
  return (
    <TextField
      keyboardType={NUMBER_KEYPAD}
      value={text}
      error={readings ? `This could be read two ways. Type ${readings.join(' or ')}` : error}
      onChangeText={(changed) => (setTyped(changed), onChange(parseTypedNumber(changed)))}
      {...props}
    />
  );
}

interface SearchFieldProps extends Omit<InputProps, 'onChange'> {
  /** Both the placeholder and the accessible name. */
  label: string;
  value: string;
  onChange(text: string): void;
}

export function SearchField({ label, value, onChange, trailing, ...props }: SearchFieldProps): ReactNode {
  return (
    <Input
      role="searchbox"
      aria-label={label}
      placeholder={label}
      value={value}
      onChangeText={onChange}
      autoCapitalize="none"
      autoCorrect={false}
      returnKeyType="search"
      boxStyle={{ borderRadius: RADIUS.medium, borderColor: usePalette().border }}
      leading={<Icon name="magnify" colour="muted" />}
      trailing={
        <>
          {!!value && <IconButton icon="close" label="Clear search" colour="muted" onPress={() => onChange('')} />}
          {trailing}
        </>
      }
      {...props}
    />
  );
}

const styles = StyleSheet.create({
  box: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACE.s,
    minHeight: 48,
    paddingLeft: SPACE.m,
    borderRadius: RADIUS.small,
    borderWidth: 1,
  },
  input: {
    flex: 1,
    minWidth: 0,
    alignSelf: 'stretch',
    paddingVertical: SPACE.s,
    fontFamily: FONT.regular,
    fontSize: FONT_SIZE.body,
    outlineWidth: 0,
    outlineStyle: 'solid',
  },
  multiline: { minHeight: 88, textAlignVertical: 'top' },
  unit: { paddingRight: SPACE.m },
});
