import type { ReactNode } from 'react';

import { CopyButton } from './CopyButton';
import { Card } from './ui/Layout';
import { Text } from './ui/Text';

const FITS_A_LINE = 20;

interface SecretBoxProps {
  /** As in "Device key". The button reads "Copy device key". */
  label: string;
  value: string;
  hint?: string;
}

/** A key, link or code that the server shows only once. */
export function SecretBox({ label, value, hint = 'Copy it now: it is shown only once.' }: SecretBoxProps): ReactNode {
  const thing = label.replace(/^[A-Z](?=[a-z])/, (initial) => initial.toLowerCase());
  return (
    <Card gap="s">
      <Text variant="label">{label}</Text>
      <Text
        selectable
        variant={value.length <= FITS_A_LINE ? 'figure' : 'value'}
        colour="accentText"
        style={{ letterSpacing: 0.5 }}
      >
        {value}
      </Text>
      <Text variant="caption" colour="muted">
        {hint}
      </Text>
      <CopyButton label={`Copy ${thing}`} value={value} />
    </Card>
  );
}
