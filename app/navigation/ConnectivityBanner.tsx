import { useState, type ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { Button } from '@/components/ui/Button';
import { Dialog } from '@/components/ui/Dialog';
import { Icon } from '@/components/ui/Icon';
import { Card, Row } from '@/components/ui/Layout';
import { ListRow } from '@/components/ui/ListRow';
import { Text } from '@/components/ui/Text';
import { Touchable } from '@/components/ui/Touchable';
import { SPACE } from '@/constants/theme';
import { formatClock } from '@/domain/clockText';
import { countOf } from '@/domain/measures/format';
import { MINUTE } from '@/domain/time';
import { useNow } from '@/hooks/useNow';
import { useAppDispatch, useAppSelector } from '@/hooks/useStore';
import { usePalette } from '@/hooks/useTheme';
import { writesRemoved } from '@/store/queue/slice';
import { selectOwnWrites } from '@/store/selectors';

export function ConnectivityBanner(): ReactNode {
  const { status, asOf } = useAppSelector((state) => state.connection);
  const palette = usePalette();
  const now = useNow(MINUTE);
  if (status !== 'offline') return null;
  return (
    <Row role="alert" style={[styles.strip, { backgroundColor: palette.warning }]}>
      <Icon name="cloud-off-outline" size={18} colour="onStatus" />
      <Text variant="label" colour="onStatus" style={styles.text}>
        {asOf ? `Offline — data last updated ${formatClock(asOf, now)}` : 'Offline — no data loaded yet'}
      </Text>
    </Row>
  );
}

/** Tells of writes that wait for the connection, and of those that the server then refused. */
export function QueueBanner(): ReactNode {
  const dispatch = useAppDispatch();
  const palette = usePalette();
  const writes = useAppSelector(selectOwnWrites);
  const live = useAppSelector((state) => state.connection.status === 'live');
  const [open, setOpen] = useState(false);
  const refused = writes.filter((write) => write.refusal);
  if (!open && refused.length === 0 && (live || writes.length === 0)) return null;

  function close(): void {
    dispatch(writesRemoved(refused.map(({ id }) => id)));
    setOpen(false);
  }
  const summary =
    refused.length > 0
      ? `Not saved: ${refused[0].label}. ${refused[0].refusal}`
      : `${countOf(writes.length, 'change')} waiting to be sent`;
  return (
    <>
      <Touchable onPress={() => setOpen(true)} style={[styles.strip, { backgroundColor: palette.card }]}>
        <Icon
          name={refused.length > 0 ? 'alert-octagon' : 'tray-full'}
          size={18}
          colour={refused.length > 0 ? 'alarm' : 'info'}
        />
        <Text variant="small" numberOfLines={3} style={styles.text}>
          {summary}
        </Text>
        <Icon name="chevron-right" size={18} colour="muted" />
      </Touchable>
      {open && (
        <Dialog title="Your changes" onClose={close} footer={<Button fill label="OK" onPress={close} />}>
          {writes.length === 0 && <Text>Everything has been sent.</Text>}
          {writes.map(({ id, label, refusal }) => (
            <Card key={id} flush edge={refusal ? 'alarm' : 'info'}>
              <ListRow
                title={label}
                detail={refusal ? `Refused: ${refusal}` : 'Will be sent when the connection returns'}
              />
            </Card>
          ))}
        </Dialog>
      )}
    </>
  );
}

const styles = StyleSheet.create({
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
