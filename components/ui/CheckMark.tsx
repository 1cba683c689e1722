import type { ReactNode } from 'react';

import { Icon } from './Icon';

const ICONS = {
  checkbox: { on: 'checkbox-marked', off: 'checkbox-blank-outline' },
  radio: { on: 'radiobox-marked', off: 'radiobox-blank' },
} as const;

/** Only the picture. The row that holds it takes the press, the role and the state. */
export function CheckMark({ checked, kind = 'checkbox' }: { checked: boolean; kind?: keyof typeof ICONS }): ReactNode {
  return <Icon name={ICONS[kind][checked ? 'on' : 'off']} colour={checked ? 'accentText' : 'muted'} />;
}
