import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { Icon } from '@/components/ui/Icon';
import { Column, Row } from '@/components/ui/Layout';
import { Text } from '@/components/ui/Text';
import { Touchable } from '@/components/ui/Touchable';
import { RADIUS, SPACE } from '@/constants/theme';
import { formatTime } from '@/domain/clockText';
import { frameTimes } from '@/domain/map/replay';
import { usePalette } from '@/hooks/useTheme';

import type { Replay } from './useReplay';

/** "Tue 5 Jan, 03:15–03:30", in the reader's own zone. */
export function frameLabel({ window, frame }: Replay): string {
  const { start, end } = frameTimes(window, frame);
  const day = `${formatTime(start, 'weekday')} ${formatTime(start, 'day')}`;
  return `${day}, ${formatTime(start, 'clock')}–${formatTime(end, 'clock')}`;
}

/** Takes the place of the header that says "Live". */
export function ReplayHeader({ replay }: { replay: Replay }): ReactNode {
  const palette = usePalette();
  return (
    <Row gap="m" style={[styles.header, { backgroundColor: palette.info }]}>
      <Icon name="history" colour="onStatus" />
      <Column fill gap="none">
        <Text role="heading" variant="strong" colour="onStatus">
          Replay
        </Text>
        <Text variant="small" colour="onStatus">
          {frameLabel(replay)}
        </Text>
      </Column>
      <Touchable onPress={replay.stop} style={[styles.exit, { backgroundColor: palette.onStatus }]}>
        <Text variant="label" colour="info">
          Back to now
        </Text>
      </Touchable>
    </Row>
  );
}

/** Until the history is there the map is veiled, as it would seem to have had no devices. */
export function ReplayFrame({ replay }: { replay: Replay }): ReactNode {
  const { info, background } = usePalette();
  return (
    <View style={[styles.frame, { borderColor: info }, !replay.history && { backgroundColor: `${background}e6` }]} />
  );
}

const styles = StyleSheet.create({
  frame: { flex: 1, borderWidth: 3, pointerEvents: 'none' },
  header: { minHeight: 56, paddingLeft: SPACE.l, paddingRight: SPACE.s },
  exit: { justifyContent: 'center', paddingHorizontal: SPACE.m, borderRadius: RADIUS.small },
});
