import { setAudioModeAsync, useAudioPlayer, type AudioPlayer } from 'expo-audio';
import { activateKeepAwakeAsync, deactivateKeepAwake } from 'expo-keep-awake';
import { useEffect, useState } from 'react';
import { AppState } from 'react-native';

import type { Alert } from '@/domain/alerts/schemas';
import { byUrgency } from '@/domain/alerts/standing';
import { inMaintenance } from '@/domain/devices/view';
import { MINUTE, SECOND } from '@/domain/time';
import { useEstate } from '@/hooks/useEstate';
import { useNow } from '@/hooks/useNow';
import { useAppSelector } from '@/hooks/useStore';
import { selectOwner } from '@/store/selectors';

export const SERVER_LOST_MINUTES = 3;
const KEEP_AWAKE_TAG = 'night-watch';
/** A call, or unplugging headphones, pauses the player. */
const RESTART_SOUND_EVERY = 3 * SECOND;

/** Returns how to stop it. */
function startSiren(player: AudioPlayer): () => void {
  player.loop = true;
  player.play();
  const restart = setInterval(() => player.play(), RESTART_SOUND_EVERY);
  return () => clearInterval(restart);
}

/** One player serves the test and the night: a browser lets a page play only what a tap has once started. */
export function useSiren(sounding: boolean): void {
  const player = useAudioPlayer(require('@/assets/sounds/alarm.wav'));
  useEffect(() => {
    void setAudioModeAsync({ playsInSilentMode: true, interruptionMode: 'doNotMix' });
  }, []);
  // Not paused in the clean-up, since on a phone the player has been released by then.
  useEffect(() => (sounding ? startSiren(player) : player.pause()), [player, sounding]);
}

/** Keeps the screen on. False once the system has refused, as a browser does to save a low battery. */
export function useScreenKeptOn(): boolean {
  const [keptOn, setKeptOn] = useState(true);
  useEffect(() => {
    const keepOn = (): Promise<void> =>
      activateKeepAwakeAsync(KEEP_AWAKE_TAG).then(
        () => setKeptOn(true),
        () => setKeptOn(false),
      );
    void keepOn();
    // A browser lets go of the screen whenever the page is hidden.
    const returns = AppState.addEventListener('change', (state) => state === 'active' && keepOn());
    return () => {
      returns.remove();
      deactivateKeepAwake(KEEP_AWAKE_TAG).catch(() => {});
    };
  }, []);
  return keptOn;
}

type ServerContact = 'live' | 'doubtful' | 'lost' | 'silenced';

/** Being signed out from elsewhere counts as losing the server. Silencing lasts until contact has come back. */
export function useServerContact(): [contact: ServerContact, silence: () => void] {
  const live = useAppSelector((state) => selectOwner(state) !== null && state.connection.status === 'live');
  // Where sockets are blocked the app is never live, but this moves with each load.
  const lastUpdate = useAppSelector((state) => state.connection.asOf);
  const [loss, setLoss] = useState<ServerContact>('doubtful');
  useEffect(() => {
    if (live) return;
    const timer = setTimeout(() => setLoss('lost'), SERVER_LOST_MINUTES * MINUTE);
    return () => {
      clearTimeout(timer);
      setLoss('doubtful');
    };
  }, [live, lastUpdate]);
  return [live ? 'live' : loss, () => setLoss('silenced')];
}

/** A device in maintenance wakes nobody. */
export function useUnansweredCriticalAlerts(): Alert[] {
  const { alerts, devices } = useEstate('alerts', 'devices');
  const now = useNow(MINUTE);
  function isMuted(alert: Alert): boolean {
    const device = devices.get(alert.device_id);
    return device !== undefined && inMaintenance(device, now);
  }
  return [...alerts.values()]
    .filter((alert) => alert.severity === 'critical' && alert.state === 'active' && !isMuted(alert))
    .sort(byUrgency);
}
