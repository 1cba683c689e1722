import { isEqual } from 'es-toolkit';
import { useState, type ReactNode } from 'react';

import { TextField } from '@/components/ui/TextField';

function tagsIn(text: string): string[] {
  return text
    .split(',')
    .map((tag) => tag.trim())
    .filter(Boolean);
}

interface TagsFieldProps {
  value: string[];
  onChange(tags: string[]): void;
  error?: string;
}

export function TagsField({ value, onChange, error }: TagsFieldProps): ReactNode {
  const [typed, setTyped] = useState('');
  return (
    <TextField
      label="Tags"
      hint="Separate tags with commas."
      autoCapitalize="none"
      error={error}
      value={isEqual(tagsIn(typed), value) ? typed : value.join(', ')}
      onChangeText={(text) => (setTyped(text), onChange(tagsIn(text)))}
    />
  );
}
