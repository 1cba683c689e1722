import { useState, type ReactNode } from 'react';
import { Modal, ScrollView, StyleSheet } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { Button } from '@/components/ui/Button';
import { Column } from '@/components/ui/Layout';
import { EmptyState, Notice } from '@/components/ui/States';
import { SPACE } from '@/constants/theme';
import { useAppDispatch, useAppSelector } from '@/hooks/useStore';
import { ThemeContext } from '@/hooks/useTheme';
import { settingsChanged } from '@/store/settings';

import { SERVER_LOST_MINUTES, useScreenKeptOn, useServerContact, useSiren, useUnansweredCriticalAlerts } from './hooks';
import { AlarmFace, LostServerFace, QuietFace } from './WatchFaces';

const SCREEN_NOT_KEPT_ON =
  'This device will not keep its screen on, so the alarm may not sound. Plug it in and turn off battery saving.';

function SoundTest({ playing, onPlay, onHeard }: { playing: boolean; onPlay(): void; onHeard(): void }): ReactNode {
  return (
    <>
      <EmptyState
        icon={playing ? 'volume-high' : 'weather-night'}
        title={playing ? 'Would this wake you?' : 'Night watch'}
        text={
          playing
            ? 'Turn the volume up until it would. The alarm plays at this volume.'
            : `The screen stays on and dim. A critical alert sounds until it is answered, and so does losing the server for ${SERVER_LOST_MINUTES} minutes. Plug this device in, and leave this screen open and unlocked.`
        }
      />
      {playing ? (
        <Button label="Yes, start watching" onPress={onHeard} />
      ) : (
        <Button label="Test the sound" onPress={onPlay} />
      )}
    </>
  );
}

function Watch({ onEnd }: { onEnd(): void }): ReactNode {
  const { top, bottom } = useSafeAreaInsets();
  const [step, setStep] = useState<'untested' | 'testing' | 'watching'>('untested');
  const [silencedIds, setSilencedIds] = useState<ReadonlySet<string>>(new Set());
  const [contact, silenceLoss] = useServerContact();
  const unanswered = useUnansweredCriticalAlerts();
  const alarms = unanswered.filter(({ id }) => !silencedIds.has(id));
  const keptOn = useScreenKeptOn();
  const watching = step === 'watching';
  const alarmed = watching && (alarms.length > 0 || contact === 'lost');
  useSiren(step === 'testing' || alarmed);

  function face(): ReactNode {
    if (!watching)
      return (
        <SoundTest playing={step === 'testing'} onPlay={() => setStep('testing')} onHeard={() => setStep('watching')} />
      );
    if (alarms.length > 0)
      return <AlarmFace alerts={alarms} onSilence={(ids) => setSilencedIds(new Set([...silencedIds, ...ids]))} />;
    if (contact === 'lost') return <LostServerFace onSilence={silenceLoss} />;
    return <QuietFace live={contact === 'live'} silencedCount={unanswered.length} />;
  }

  return (
    // Once it is watching, a stray press of Back or Escape does not end it.
    <Modal
      aria-label="Night watch"
      statusBarTranslucent
      navigationBarTranslucent
      onRequestClose={() => watching || onEnd()}
    >
      <ScrollView
        style={styles.night}
        contentContainerStyle={[styles.content, { paddingTop: top + SPACE.l, paddingBottom: bottom + SPACE.l }]}
      >
        <Column style={[styles.column, watching && !alarmed && styles.dim]}>
          {/* At the top, so that a second tap on Acknowledge cannot land on it. */}
          <Button
            kind="secondary"
            icon="close"
            label={watching ? 'End night watch' : 'Cancel'}
            onPress={onEnd}
            style={styles.end}
          />
          {!keptOn && <Notice tone="alarm" text={SCREEN_NOT_KEPT_ON} />}
          {face()}
        </Column>
      </ScrollView>
    </Modal>
  );
}

/** It lies over the whole app, outside its navigation, so that no link or change of screen can end it unnoticed. */
export function NightWatch(): ReactNode {
  const dispatch = useAppDispatch();
  const isOpen = useAppSelector((state) => state.settings.nightWatch);
  if (!isOpen) return null;
  return (
    <ThemeContext value="dark">
      <Watch onEnd={() => dispatch(settingsChanged({ nightWatch: false }))} />
    </ThemeContext>
  );
}

const styles = StyleSheet.create({
  night: { backgroundColor: 'black' },
  content: { flexGrow: 1, paddingHorizontal: SPACE.l },
  column: { flexGrow: 1, width: '100%', maxWidth: 520, alignSelf: 'center' },
  dim: { opacity: 0.55 },
  end: { alignSelf: 'flex-end', borderColor: 'transparent' },
});
