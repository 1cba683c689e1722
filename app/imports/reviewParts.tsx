import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { Progress } from '@/components/ui/States';
import { SPACE } from '@/constants/theme';

export function Sending({ fraction, then }: { fraction: number; then: string }): ReactNode {
  return fraction < 1 ? <Progress label="Sending the file" fraction={fraction} /> : <Progress label={then} />;
}

export const reviewStyles = StyleSheet.create({
  sideBySide: { flexDirection: 'row', alignItems: 'flex-start' },
  halfWidth: { width: '50%', alignSelf: 'flex-end', paddingLeft: SPACE.m },
  frozen: { pointerEvents: 'none' },
});
