import { xor } from 'es-toolkit';
import { useMemo, useState, type ReactElement, type ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { SPACE } from '@/constants/theme';
import { shortListOf } from '@/domain/names';
import { searchOf } from '@/domain/search';

import { Button } from './Button';
import { CheckMark } from './CheckMark';
import type { Option } from './Choices';
import { Dialog } from './Dialog';
import { Icon, type IconName } from './Icon';
import { Card } from './Layout';
import { ListRow } from './ListRow';
import { LongList } from './LongList';
import { Text } from './Text';
import { Field, SearchField, useFieldBox, type FieldProps } from './TextField';
import { Touchable } from './Touchable';

const SEARCH_FROM = 8;
const NAMES_IN_SUMMARY = 3;

interface PickerProps<Value> {
  title: string;
  options: readonly Option<Value>[];
  selected: readonly Value[];
  /** With `multiple` the dialog stays open until "Done". */
  multiple?: boolean;
  onPick(value: Value): void;
  onClose(): void;
}

/** A list to choose from, with a search once it is long. It copes with tens of thousands of options. */
export function PickerDialog<Value>({
  title,
  options,
  selected,
  multiple,
  onPick,
  onClose,
}: PickerProps<Value>): ReactNode {
  const [search, setSearch] = useState('');
  const chosen = useMemo(() => new Set(selected), [selected]);
  const find = useMemo(() => searchOf(options, ({ label, detail = '' }) => `${label} ${detail}`), [options]);
  const shown = useMemo(() => find(search), [find, search]);

  function row({ value, label, ...option }: Option<Value>): ReactElement {
    const checked = chosen.has(value);
    const kind = multiple ? 'checkbox' : 'radio';
    return (
      <ListRow
        key={String(value)}
        role={kind}
        aria-checked={checked}
        title={label}
        detail={option.detail}
        icon={option.icon}
        trailing={<CheckMark kind={kind} checked={checked} />}
        onPress={() => (onPick(value), multiple || onClose())}
      />
    );
  }

  const long = options.length >= SEARCH_FROM;
  const nothing = (
    <Text colour="muted" style={styles.nothing}>
      {search ? 'Nothing matches this search.' : 'There is nothing to choose yet.'}
    </Text>
  );
  return (
    <Dialog
      title={title}
      onClose={onClose}
      holdsList={long}
      footer={multiple && <Button fill label="Done" onPress={onClose} />}
    >
      {long && <SearchField label="Search" value={search} onChange={setSearch} />}
      <Card flush fill={long}>
        {shown.length === 0 && nothing}
        {long ? (
          <LongList scrollKey={search} data={shown} extraData={chosen} renderItem={({ item }) => row(item)} />
        ) : (
          shown.map(row)
        )}
      </Card>
    </Dialog>
  );
}

interface PickerFieldProps extends FieldProps {
  text: string | undefined;
  placeholder?: string;
  icon?: IconName;
  onPress(): void;
}

/** A field that shows a choice and opens something to change it. */
export function PickerField({
  text,
  placeholder = 'Choose',
  icon = 'chevron-down',
  onPress,
  ...field
}: PickerFieldProps): ReactNode {
  return (
    <Field {...field}>
      <Touchable
        aria-label={`${field.label}: ${text || placeholder}`}
        onPress={onPress}
        style={[useFieldBox(field.error), styles.box]}
      >
        <Text colour={text ? 'text' : 'muted'} numberOfLines={2} style={styles.text}>
          {text || placeholder}
        </Text>
        <Icon name={icon} colour="muted" />
      </Touchable>
    </Field>
  );
}

export interface SelectProps<Value> extends FieldProps {
  options: readonly Option<Value>[];
  placeholder?: string;
}

function SelectField<Value>({
  options,
  selected,
  multiple,
  onPick,
  ...field
}: SelectProps<Value> & Pick<PickerProps<Value>, 'selected' | 'multiple' | 'onPick'>): ReactNode {
  const [open, setOpen] = useState(false);
  const names = selected
    .slice(0, NAMES_IN_SUMMARY)
    .flatMap((value) => options.find((option) => option.value === value)?.label ?? []);
  return (
    <>
      <PickerField
        {...field}
        text={shortListOf(names, NAMES_IN_SUMMARY, selected.length)}
        onPress={() => setOpen(true)}
      />
      {open && (
        <PickerDialog
          title={field.label}
          options={options}
          selected={selected}
          multiple={multiple}
          onPick={onPick}
          onClose={() => setOpen(false)}
        />
      )}
    </>
  );
}

export function Select<Value>({
  value,
  onChange,
  ...props
}: SelectProps<Value> & { value: Value | undefined; onChange(value: Value): void }): ReactNode {
  return <SelectField {...props} selected={value === undefined ? [] : [value]} onPick={onChange} />;
}

export function MultiSelect<Value>({
  value = [],
  onChange,
  ...props
}: SelectProps<Value> & { value: Value[] | undefined; onChange(value: Value[]): void }): ReactNode {
  return <SelectField {...props} multiple selected={value} onPick={(picked) => onChange(xor(value, [picked]))} />;
}

const styles = StyleSheet.create({
  box: { paddingRight: SPACE.m },
  text: { flex: 1, paddingVertical: SPACE.xs },
  nothing: { padding: SPACE.l },
});
