import { clamp } from 'es-toolkit';
import { useRef, useState, type ReactNode } from 'react';
import { Platform, StyleSheet, View } from 'react-native';

import { SPACE, TOUCH_TARGET } from '@/constants/theme';
import { splitChannelId } from '@/domain/devices/channelId';
import type { GraphLayout } from '@/domain/graphs/layout';
import type { MarkHandle } from '@/domain/graphs/markShapes';
import type { MarkSide } from '@/domain/marks/marks';
import { roundMark } from '@/domain/marks/setting';
import { useEntity } from '@/hooks/useEstate';
import { useMayManage } from '@/hooks/useMayManage';
import { usePalette } from '@/hooks/useTheme';

import { Text } from '../ui/Text';
import { Touchable } from '../ui/Touchable';
import { MarksDialog } from './MarksDialog';

const HANDLE_WIDTH = 88;
const LEAST_DRAG = 4;
/** Keeps the browser from scrolling the page in place of the drag. */
const UPRIGHT_DRAG: object = Platform.OS === 'web' ? { touchAction: 'none', cursor: 'ns-resize' } : {};

interface HandleProps extends Pick<GraphLayout, 'frame'> {
  handle: MarkHandle;
  /** Without a value for a tap. */
  onChoose(value?: number): void;
}

function Handle({ handle, frame, onChoose }: HandleProps): ReactNode {
  const palette = usePalette();
  const startY = useRef(0);
  const [y, setY] = useState<number>();
  const valueAt = (position: number): number =>
    roundMark(handle.valueAt(position), handle.valueAt(frame.top) - handle.valueAt(frame.bottom));
  const left = handle.side === 'low' ? frame.left : frame.right - HANDLE_WIDTH;
  function drop(): void {
    setY(undefined);
    onChoose(y === undefined ? undefined : valueAt(y));
  }
  return (
    <>
      {y !== undefined && (
        <View
          style={[
            styles.moved,
            { top: y, left: frame.left, width: frame.right - frame.left, borderColor: palette.accentText },
          ]}
        >
          <Text variant="value" colour="onAccent" style={[styles.value, { backgroundColor: palette.accent }]}>
            {handle.name} {valueAt(y)}
          </Text>
        </View>
      )}
      <View
        style={[styles.handle, { left, top: handle.y - TOUCH_TARGET / 2 }]}
        onStartShouldSetResponderCapture={({ nativeEvent }) => {
          startY.current = nativeEvent.pageY;
          // Unless the drag is claimed at once, a phone's scroll view takes it, and a quick mouse leaves the handle.
          return true;
        }}
        onResponderGrant={() => true}
        onResponderTerminationRequest={() => false}
        onResponderMove={({ nativeEvent }) => {
          const moved = nativeEvent.pageY - startY.current;
          if (y !== undefined || Math.abs(moved) > LEAST_DRAG) setY(clamp(handle.y + moved, frame.top, frame.bottom));
        }}
        onResponderRelease={drop}
        onResponderTerminate={() => setY(undefined)}
      >
        <Touchable aria-label={`Move the ${handle.name.toLowerCase()} mark`} onPress={onChoose} style={UPRIGHT_DRAG} />
      </View>
    </>
  );
}

/** Lets an admin drag a mark by its name. The new value is confirmed in the dialog, so a slip changes nothing. */
export function MarkHandles({ layout, channelId }: { layout: GraphLayout; channelId: string }): ReactNode {
  const { deviceId, slot } = splitChannelId(channelId);
  const device = useEntity('devices', deviceId);
  const channel = device?.channels.find((each) => each.slot === slot);
  const [dragged, setDragged] = useState<Partial<Record<MarkSide, number>>>();
  if (!useMayManage(device) || !device || !channel) return null;
  return (
    <>
      {layout.markHandles.map((handle) => (
        <Handle
          key={handle.side}
          handle={handle}
          frame={layout.frame}
          onChoose={(value) => setDragged(value === undefined ? {} : { [handle.side]: value })}
        />
      ))}
      {dragged && (
        <MarksDialog device={device} channel={channel} dragged={dragged} onClose={() => setDragged(undefined)} />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  handle: { position: 'absolute', width: HANDLE_WIDTH },
  moved: { position: 'absolute', borderTopWidth: 2, alignItems: 'center', pointerEvents: 'none' },
  value: { paddingHorizontal: SPACE.s, marginTop: -22 },
});
