import { noop } from 'es-toolkit';
import { useState, type ReactNode } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { RADIUS, SPACE } from '@/constants/theme';
import { useIsWide, usePalette } from '@/hooks/useTheme';
import { failureOf } from '@/store/server/http';

import { Button, IconButton } from './Button';
import { DialogWindow } from './DialogWindow';
import type { IconName } from './Icon';
import { Card, Column, Row } from './Layout';
import { ListRow } from './ListRow';
import { Notice } from './States';
import { Text } from './Text';

export interface DialogProps {
  title: string;
  onClose(): void;
  children?: ReactNode;
  /** Buttons that stay in sight below the content. */
  footer?: ReactNode;
  /** The content is a list that scrolls by itself, in a dialog of full height. */
  holdsList?: boolean;
  /** What it holds cannot be shown again, so a stray tap outside does not close it. */
  shownOnce?: boolean;
}

/** Open for as long as it is rendered: a sheet at the bottom of a phone, a card in the middle of a wide screen. */
export function Dialog({ title, onClose, children, footer, holdsList, shownOnce }: DialogProps): ReactNode {
  const palette = usePalette();
  const wide = useIsWide();
  const { bottom } = useSafeAreaInsets();
  const cardSurface = {
    backgroundColor: palette.background,
    borderColor: palette.border,
    paddingBottom: wide ? 0 : bottom,
  };
  return (
    <DialogWindow title={title} centred={wide} onClose={onClose} onTapOutside={shownOnce ? noop : onClose}>
      <View style={[styles.panel, wide && styles.card, holdsList && styles.tall, cardSurface]}>
        <Row style={styles.header}>
          <Text role="heading" aria-level={2} variant="heading" style={styles.title}>
            {title}
          </Text>
          <IconButton icon="close" label="Close" colour="muted" onPress={onClose} />
        </Row>
        {holdsList ? (
          <Column fill style={styles.content}>
            {children}
          </Column>
        ) : (
          <ScrollView keyboardShouldPersistTaps="handled" contentContainerStyle={styles.content}>
            {children}
          </ScrollView>
        )}
        {footer && (
          <Row wrap style={styles.footer}>
            {footer}
          </Row>
        )}
      </View>
    </DialogWindow>
  );
}

interface ConfirmProps extends Pick<DialogProps, 'title' | 'onClose' | 'children'> {
  message?: string;
  confirmLabel: string;
  cancelLabel?: string;
  /** The dialog closes when this succeeds, and shows the reason when it fails. */
  onConfirm(): unknown;
  danger?: boolean;
  disabled?: boolean;
}

export function ConfirmDialog({
  message,
  confirmLabel,
  cancelLabel = 'Cancel',
  onConfirm,
  danger,
  disabled,
  children,
  ...dialog
}: ConfirmProps): ReactNode {
  const [progress, setProgress] = useState<{ busy?: boolean; problem?: string }>({});
  async function confirm(): Promise<void> {
    setProgress({ busy: true });
    try {
      await onConfirm();
      dialog.onClose();
    } catch (error) {
      setProgress({ problem: failureOf(error).message });
    }
  }
  const footer = (
    <>
      <Button fill kind="secondary" label={cancelLabel} onPress={dialog.onClose} />
      <Button
        fill
        kind={danger ? 'danger' : 'primary'}
        label={confirmLabel}
        busy={progress.busy}
        disabled={disabled}
        onPress={confirm}
      />
    </>
  );
  return (
    <Dialog {...dialog} footer={footer}>
      {!!message && <Text>{message}</Text>}
      {children}
      {!!progress.problem && <Notice tone="alarm" text={progress.problem} />}
    </Dialog>
  );
}

export interface MenuAction {
  label: string;
  detail?: string;
  icon: IconName;
  danger?: boolean;
  onPress(): unknown;
}

/** Entries that are false are left out, so that a list can be written with conditions. */
export type MenuActions = (MenuAction | false)[];

export function ActionsDialog({
  detail,
  actions,
  ...dialog
}: Pick<DialogProps, 'title' | 'onClose'> & { detail?: string; actions: MenuActions }): ReactNode {
  return (
    <Dialog {...dialog}>
      {!!detail && (
        <Text variant="small" colour="muted">
          {detail}
        </Text>
      )}
      <Card flush>
        {actions
          .filter((action) => action !== false)
          .map(({ label, danger, onPress, ...row }, index) => (
            <ListRow
              key={index}
              {...row}
              title={label}
              colour={danger ? 'alarm' : undefined}
              trailing={null}
              onPress={() => (dialog.onClose(), onPress())}
            />
          ))}
      </Card>
    </Dialog>
  );
}

/** A three-dot button with its actions. It draws nothing when there are none. */
export function Menu({ label = 'More actions', actions }: { label?: string; actions: MenuActions }): ReactNode {
  const [open, setOpen] = useState(false);
  if (!actions.some(Boolean)) return null;
  return (
    <>
      <IconButton icon="dots-vertical" label={label} onPress={() => setOpen(true)} />
      {open && <ActionsDialog title={label} actions={actions} onClose={() => setOpen(false)} />}
    </>
  );
}

const styles = StyleSheet.create({
  panel: {
    width: '100%',
    maxWidth: 520,
    alignSelf: 'center',
    maxHeight: '88%',
    borderWidth: 1,
    borderTopLeftRadius: RADIUS.large,
    borderTopRightRadius: RADIUS.large,
  },
  card: { borderRadius: RADIUS.large },
  tall: { height: 640 },
  header: { paddingLeft: SPACE.l, padding: SPACE.s },
  title: { flex: 1 },
  content: { gap: SPACE.m, paddingHorizontal: SPACE.l, paddingBottom: SPACE.l },
  footer: { paddingHorizontal: SPACE.l, paddingTop: SPACE.s, paddingBottom: SPACE.l },
});
