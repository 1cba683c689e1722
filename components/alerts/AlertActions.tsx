import { createContext, use, useLayoutEffect, useRef, useState, type ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import type { Alert } from '@/domain/alerts/schemas';
import { useAction } from '@/hooks/useAction';
import { acknowledge } from '@/store/writes/alerts';

import { Button, IconButton } from '../ui/Button';
import { Row } from '../ui/Layout';
import { AlertDialog, type AlertDialogRequest } from './AlertDialog';

const HostContext = createContext<((request: AlertDialogRequest) => void) | undefined>(undefined);

/** Holds the dialogs of a list's cards, so that a half-typed note outlives its card being moved or reused. */
export function AlertDialogHost({ children }: { children: ReactNode }): ReactNode {
  const [request, setRequest] = useState<AlertDialogRequest>();
  return (
    <HostContext value={setRequest}>
      {children}
      {request && <AlertDialog {...request} onChange={setRequest} />}
    </HostContext>
  );
}

interface AlertActionsProps {
  alert: Alert;
  leading: boolean;
}

export function AlertActions(props: AlertActionsProps): ReactNode {
  const buttons = <Buttons {...props} />;
  return use(HostContext) ? buttons : <AlertDialogHost>{buttons}</AlertDialogHost>;
}

const DOUBLE_TAP_MS = 600;
let pauseEndsAt = 0;

function startPause(): void {
  pauseEndsAt = performance.now() + DOUBLE_TAP_MS;
}

/** The next card can slide under the thumb between the two taps of a double tap, so the second is ignored. */
function useAcknowledgeTap(alert: Alert): () => void {
  const wasTapped = useRef(false);
  // A slow phone moves the cards well after the tap, so the pause starts again when this one changes or leaves.
  useLayoutEffect(
    () => () => {
      if (wasTapped.current) startPause();
      wasTapped.current = false;
    },
    [alert.state],
  );
  const [tap] = useAction(async () => {
    if (performance.now() < pauseEndsAt) return;
    startPause();
    wasTapped.current = true;
    await acknowledge(alert);
  });
  return tap;
}

function Buttons({ alert, leading }: AlertActionsProps): ReactNode {
  const host = use(HostContext);
  const open = (dialog: AlertDialogRequest['dialog']) => () => host?.({ alert, dialog });
  const acknowledgeIt = useAcknowledgeTap(alert);
  if (alert.state === 'resolved') {
    return (
      <Button
        kind="quiet"
        icon="send-check-outline"
        label="Deliveries"
        onPress={open('deliveries')}
        style={styles.link}
      />
    );
  }
  return (
    <Row wrap>
      {alert.state === 'acknowledged' ? (
        <Button fill kind="secondary" label="Resolve" onPress={open('resolve')} />
      ) : (
        <Button
          fill
          kind={leading && alert.state === 'active' ? 'primary' : 'secondary'}
          label="Acknowledge"
          onPress={acknowledgeIt}
        />
      )}
      <Button fill kind="secondary" label="Snooze" onPress={open('snooze')} style={styles.narrow} />
      <IconButton icon="dots-vertical" label={`More for ${alert.name}`} onPress={open('more')} />
    </Row>
  );
}

const styles = StyleSheet.create({
  narrow: { flexBasis: 'auto' },
  link: { alignSelf: 'flex-start', paddingHorizontal: 0, marginVertical: -10 },
});
