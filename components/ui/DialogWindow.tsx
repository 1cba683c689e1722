import { useEffect, useState, type ReactNode } from 'react';
import { Keyboard, KeyboardAvoidingView, Platform, StyleSheet, useWindowDimensions } from 'react-native';
import Modal from 'react-native-modal';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { FullWindowOverlay } from 'react-native-screens';

import { ToastStack } from './ToastStack';

/** Long enough for iOS to finish dismissing the modal that closed as this one opened. */
const HANDOVER_MS = 50;

type Layer = 'waiting' | 'modal' | 'overlay';

let modalIsTaken = false;

/**
 * iOS never shows a modal presented beside another, and two nested ones that close together leave an invisible one
 * that takes every touch. So one dialog at a time is a modal there, and any other is an overlay above it.
 * They cannot all be overlays, since those would hide the share sheet.
 */
function useLayer(): Layer {
  const [layer, setLayer] = useState<Layer>(Platform.OS === 'ios' ? 'waiting' : 'modal');
  useEffect(() => {
    if (Platform.OS !== 'ios') return;
    Keyboard.dismiss();
    let tookModal = false;
    const timer = setTimeout(() => {
      tookModal = !modalIsTaken;
      modalIsTaken = true;
      setLayer(tookModal ? 'modal' : 'overlay');
    }, HANDOVER_MS);
    return () => {
      clearTimeout(timer);
      if (tookModal) modalIsTaken = false;
    };
  }, []);
  return layer;
}

interface DialogWindowProps {
  title: string;
  centred: boolean;
  onClose(): void;
  onTapOutside(): void;
  children: ReactNode;
}

/** Holds a dialog's panel over the dimmed app, and above the keyboard. */
export function DialogWindow({ title, centred, onClose, onTapOutside, children }: DialogWindowProps): ReactNode {
  const { width, height } = useWindowDimensions();
  const { top } = useSafeAreaInsets();
  const layer = useLayer();
  if (layer === 'waiting') return null;
  const modal = (
    <Modal
      isVisible
      aria-label={title}
      coverScreen={layer === 'modal'}
      deviceWidth={width}
      deviceHeight={height}
      animationIn={centred ? 'fadeIn' : 'slideInUp'}
      animationInTiming={180}
      backdropOpacity={0.6}
      onBackdropPress={onTapOutside}
      onBackButtonPress={onClose}
      style={styles.modal}
    >
      {/* The modal's own `avoidKeyboard` leaves this to Android, which does not resize an edge-to-edge window. */}
      <KeyboardAvoidingView behavior="padding" style={[styles.room, !centred && styles.atBottom]}>
        {children}
      </KeyboardAvoidingView>
      {/* On a phone the modal is a window of its own, which covers the app's toasts. */}
      {Platform.OS !== 'web' && <ToastStack top={top} />}
    </Modal>
  );
  return layer === 'overlay' ? <FullWindowOverlay>{modal}</FullWindowOverlay> : modal;
}

const styles = StyleSheet.create({
  modal: { margin: 0 },
  room: { flex: 1, justifyContent: 'center', pointerEvents: 'box-none' },
  atBottom: { justifyContent: 'flex-end' },
});
