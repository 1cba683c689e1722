import type { ReactNode } from 'react';
import { ActivityIndicator, StyleSheet, View } from 'react-native';
import { ProgressBar } from 'react-native-paper';

import { RADIUS, SPACE, tint, type Tone } from '@/constants/theme';
import { usePalette } from '@/hooks/useTheme';

import { Icon, type IconName } from './Icon';
import { Column, Row } from './Layout';
import { Text } from './Text';

export const TONE_ICONS: Record<Tone, IconName> = {
  ok: 'check-circle',
  info: 'information',
  warning: 'alert',
  alarm: 'alert-octagon',
  offline: 'wifi-off',
};

export function Notice({
  tone = 'info',
  text,
  children,
}: {
  tone?: Tone;
  text: string;
  children?: ReactNode;
}): ReactNode {
  const colour = usePalette()[tone];
  return (
    <Column
      gap="s"
      role={tone === 'alarm' ? 'alert' : 'status'}
      style={[styles.notice, { backgroundColor: tint(colour), borderLeftColor: colour }]}
    >
      <Row style={styles.noticeRow}>
        <Icon name={TONE_ICONS[tone]} size={20} colour={tone} />
        <Text variant="small" style={styles.fill}>
          {text}
        </Text>
      </Row>
      {children}
    </Column>
  );
}

interface EmptyStateProps {
  icon: IconName;
  title: string;
  /** What to do next. */
  text: string;
  tone?: Tone;
  children?: ReactNode;
}

export function EmptyState({ icon, title, text, tone, children }: EmptyStateProps): ReactNode {
  const colour = tone ?? 'accentText';
  return (
    <Column style={styles.centred}>
      <View style={[styles.halo, { backgroundColor: tint(usePalette()[colour]) }]}>
        <Icon name={icon} size={32} colour={colour} />
      </View>
      <Text role="heading" aria-level={2} variant="heading" style={styles.words}>
        {title}
      </Text>
      <Text variant="small" colour="muted" style={styles.words}>
        {text}
      </Text>
      {children}
    </Column>
  );
}

export function Loading(): ReactNode {
  return <ActivityIndicator aria-label="Loading" size={28} color={usePalette().accentText} style={styles.centred} />;
}

/** Without a fraction it shows that work goes on, but not how far. */
export function Progress({ label, fraction }: { label: string; fraction?: number }): ReactNode {
  const palette = usePalette();
  return (
    <Column gap="s">
      <Text variant="small" colour="muted">
        {label}
      </Text>
      <View style={styles.track}>
        <ProgressBar
          aria-label={label}
          progress={fraction}
          indeterminate={fraction === undefined}
          color={palette.accentText}
          style={[styles.track, { backgroundColor: palette.border }]}
        />
      </View>
    </Column>
  );
}

const styles = StyleSheet.create({
  notice: { padding: SPACE.m, borderRadius: RADIUS.small, borderLeftWidth: 4 },
  noticeRow: { alignItems: 'flex-start' },
  fill: { flex: 1 },
  centred: { flexGrow: 1, alignItems: 'center', justifyContent: 'center', padding: SPACE.xl },
  halo: { width: 64, height: 64, borderRadius: 32, alignItems: 'center', justifyContent: 'center' },
  words: { textAlign: 'center', maxWidth: 380 },
  track: { height: 6, borderRadius: 3 },
});
