import { useMemo, useState, type ReactNode } from 'react';

import { namedOptions } from '@/components/options';
import type { Option } from '@/components/ui/Choices';
import { ConfirmDialog } from '@/components/ui/Dialog';
import { Select } from '@/components/ui/Select';
import { TextField } from '@/components/ui/TextField';
import { nameField } from '@/domain/fields';
import { useEstate } from '@/hooks/useEstate';
import { addProject } from '@/store/writes/sites';

const NEW_PROJECT = 'new';

/** Chooses a project, or makes one without leaving the form. */
export function ProjectField({
  value,
  error,
  onChange,
}: {
  value: string | null;
  error?: string;
  onChange(id: string | null): void;
}): ReactNode {
  const estate = useEstate('projects');
  const [newName, setNewName] = useState<string>();
  const name = nameField.safeParse(newName);
  const options = useMemo(
    (): Option<string | null>[] => [
      { value: null, label: 'No project' },
      ...namedOptions(estate.projects.values()),
      { value: NEW_PROJECT, label: 'New project…' },
    ],
    [estate],
  );
  return (
    <>
      <Select
        label="Project"
        error={error}
        options={options}
        value={value}
        onChange={(id) => (id === NEW_PROJECT ? setNewName('') : onChange(id))}
      />
      {newName !== undefined && (
        <ConfirmDialog
          title="New project"
          confirmLabel="Add project"
          disabled={!name.success}
          onConfirm={async () => onChange(await addProject({ name: nameField.parse(newName) }))}
          onClose={() => setNewName(undefined)}
        >
          <TextField
            autoFocus
            label="Project name"
            error={newName && name.error?.issues[0].message}
            value={newName}
            onChangeText={setNewName}
          />
        </ConfirmDialog>
      )}
    </>
  );
}
