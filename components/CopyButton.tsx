import { setStringAsync } from 'expo-clipboard';
import { useState, type ReactNode } from 'react';

import { useAction } from '@/hooks/useAction';

import { Button } from './ui/Button';

export function CopyButton({ label, value }: { label: string; value: string }): ReactNode {
  const [copied, setCopied] = useState<string>();
  const [copy] = useAction(async () => {
    if (!(await setStringAsync(value))) throw new Error('It could not be copied. Select the text and copy it by hand.');
    setCopied(value);
  });
  const done = copied === value;
  return (
    <Button kind="secondary" icon={done ? 'check' : 'content-copy'} label={done ? 'Copied' : label} onPress={copy} />
  );
}
