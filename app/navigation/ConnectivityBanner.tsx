import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { Icon } from '@/components/ui/Icon';
import { Row } from '@/components/ui/Layout';
import { Text } from '@/components/ui/Text';
import { SPACE } from '@/constants/theme';
import { formatClock } from '@/domain/clockText';
import { MINUTE } from '@/domain/time';
import { useNow } from '@/hooks/useNow';
import { useAppSelector } from '@/hooks/useStore';
import { usePalette } from '@/hooks/useTheme';

export function ConnectivityBanner(): ReactNode {
  const { status, asOf } = useAppSelector((state) => state.connection);
  const palette = usePalette();
  const now = useNow(MINUTE);
  if (status !== 'offline') return null;
  return (
    <Row role="alert" style={[bannerStyles.strip, { backgroundColor: palette.warning }]}>
      <Icon name="cloud-off-outline" size={18} colour="onStatus" />
      <Text variant="label" colour="onStatus" style={bannerStyles.text}>
        {asOf ? `Offline — data last updated ${formatClock(asOf, now)}` : 'Offline — no data loaded yet'}
      </Text>
    </Row>
  );
}

export const bannerStyles = StyleSheet.create({
  strip: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: SPACE.s,
    paddingHorizontal: SPACE.l,
    paddingVertical: SPACE.s,
  },
  text: { flexShrink: 1 },
});
