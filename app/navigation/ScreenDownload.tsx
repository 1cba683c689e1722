import { useEffect, useEffectEvent, useState, type ReactNode } from 'react';

import { Button } from '@/components/ui/Button';
import { Screen } from '@/components/ui/Screen';
import { EmptyState, Loading } from '@/components/ui/States';
import { SECOND } from '@/domain/time';
import { useIsLive } from '@/hooks/useSession';

const RETRY_AFTER = 3 * SECOND;

interface ScreenDownloadProps {
  /** Resolves to whether it worked. */
  download(): Promise<boolean>;
  onDone(): void;
}

/** Stands in for a screen of the web app that has yet to be fetched, and keeps trying. */
export function ScreenDownload({ download, onDone }: ScreenDownloadProps): ReactNode {
  const live = useIsLive();
  const [failures, setFailures] = useState(0);
  const attempt = useEffectEvent(async () => {
    if (await download()) onDone();
    else setFailures(failures + 1);
  });
  useEffect(() => {
    const timer = setTimeout(() => void attempt(), failures > 0 ? RETRY_AFTER : 0);
    return () => clearTimeout(timer);
  }, [failures]);

  if (failures === 0) return <Loading />;
  return (
    <Screen title="Not downloaded yet">
      <EmptyState
        icon="cloud-off-outline"
        tone="warning"
        title="This screen could not be fetched"
        text="It opens when the signal is back. If the server has just been upgraded, reload."
      >
        {live && <Button label="Reload" onPress={() => location.reload()} />}
      </EmptyState>
    </Screen>
  );
}
