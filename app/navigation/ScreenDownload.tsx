import { useEffect, useEffectEvent, useState, type ReactNode } from 'react';

import { Button } from '@/components/ui/Button';
import { Screen } from '@/components/ui/Screen';
import { EmptyState, Loading } from '@/components/ui/States';
import { useIsLive } from '@/hooks/useSession';

interface ScreenDownloadProps {
  /** Resolves to whether it worked. */
  download(): Promise<boolean>;
  onDone(): void;
}

/** Stands in for a screen of the web app that has yet to be fetched, and tries again when the signal comes back. */
export function ScreenDownload({ download, onDone }: ScreenDownloadProps): ReactNode {
  const live = useIsLive();
  const [failed, setFailed] = useState<{ live: boolean }>();
  const finish = useEffectEvent(onDone);
  useEffect(() => void download().then((done) => (done ? finish() : setFailed({ live }))), [download, live]);

  if (failed?.live !== live) return <Loading />;
  return (
    <Screen title="Not downloaded yet">
      <EmptyState
        icon="cloud-off-outline"
        tone="warning"
        title="This screen could not be fetched"
        text={live ? 'The server may have been upgraded since the app opened.' : 'It opens when the signal is back.'}
      >
        {live && <Button label="Reload" onPress={() => location.reload()} />}
      </EmptyState>
    </Screen>
  );
}
