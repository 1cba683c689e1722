import { useState, type ReactNode } from 'react';

import { Button } from '@/components/ui/Button';
import { Dialog } from '@/components/ui/Dialog';
import { Icon } from '@/components/ui/Icon';
import { Card } from '@/components/ui/Layout';
import { ListRow } from '@/components/ui/ListRow';
import { Text } from '@/components/ui/Text';
import { Touchable } from '@/components/ui/Touchable';
import { countOf } from '@/domain/measures/format';
import { useAction } from '@/hooks/useAction';
import { useIsLive } from '@/hooks/useSession';
import { useAppDispatch, useAppSelector } from '@/hooks/useStore';
import { usePalette } from '@/hooks/useTheme';
import { discardWrite, sendQueue } from '@/store/queue/sender';
import { writesRemoved, type QueuedWrite } from '@/store/queue/slice';
import { selectOwnWrites } from '@/store/selectors';

import { bannerStyles } from './ConnectivityBanner';

function summaryOf(writes: QueuedWrite[]) {
  const refused = writes.find((write) => write.refusal);
  const failed = writes.find((write) => write.serverFailed);
  if (refused)
    return { icon: 'alert-octagon', colour: 'alarm', text: `Not saved: ${refused.label}. ${refused.refusal}` } as const;
  if (failed)
    return {
      icon: 'alert',
      colour: 'warning',
      text: `Not saved yet: ${failed.label}. The server had a fault.`,
    } as const;
  return { icon: 'tray-full', colour: 'info', text: `${countOf(writes.length, 'change')} waiting to be sent` } as const;
}

function WriteCard({ write, live }: { write: QueuedWrite; live: boolean }): ReactNode {
  const { label, refusal, serverFailed } = write;
  if (serverFailed && !refusal) {
    return (
      <Card edge="warning" gap="s">
        <Text>{label}</Text>
        <Text variant="small" colour="muted">
          The server had a fault. This change is kept, and tried again until it is saved or you discard it.
        </Text>
        <Button kind="danger" label="Discard" onPress={() => discardWrite(write)} />
      </Card>
    );
  }
  const waiting = live ? 'Waits for an earlier change' : 'Will be sent when the connection returns';
  return (
    <Card flush edge={refusal ? 'alarm' : 'info'}>
      <ListRow title={label} detail={refusal ? `Refused: ${refusal}` : waiting} />
    </Card>
  );
}

/** Tells of writes that wait for the connection, and of those that the server then refused or failed on. */
export function QueueBanner(): ReactNode {
  const dispatch = useAppDispatch();
  const palette = usePalette();
  const writes = useAppSelector(selectOwnWrites);
  const live = useIsLive();
  const [open, setOpen] = useState(false);
  const [tryAgain, trying] = useAction(sendQueue);
  const refused = writes.filter((write) => write.refusal);
  const anyFailed = writes.some((write) => write.serverFailed && !write.refusal);
  if (!open && refused.length === 0 && !anyFailed && (live || writes.length === 0)) return null;

  function close(): void {
    dispatch(writesRemoved(refused.map(({ id }) => id)));
    setOpen(false);
  }
  const { icon, colour, text } = summaryOf(writes);
  const footer = (
    <>
      {anyFailed && <Button fill kind="secondary" label="Try again" busy={trying} onPress={tryAgain} />}
      <Button fill label="OK" onPress={close} />
    </>
  );
  return (
    <>
      <Touchable onPress={() => setOpen(true)} style={[bannerStyles.strip, { backgroundColor: palette.card }]}>
        <Icon name={icon} size={18} colour={colour} />
        <Text variant="small" numberOfLines={3} style={bannerStyles.text}>
          {text}
        </Text>
        <Icon name="chevron-right" size={18} colour="muted" />
      </Touchable>
      {open && (
        <Dialog title="Your changes" onClose={close} footer={footer}>
          {writes.length === 0 && <Text>Nothing is waiting to be sent.</Text>}
          {writes.map((write) => (
            <WriteCard key={write.id} write={write} live={live} />
          ))}
        </Dialog>
      )}
    </>
  );
}
