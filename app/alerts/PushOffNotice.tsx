import { useEffect, useState, type ReactNode } from 'react';

import { getNtfyTopic } from '@/domain/notifications/calls';
import { useAppNavigation } from '@/hooks/useAppNavigation';
import { useRead } from '@/hooks/useRead';
import { useUser } from '@/hooks/useSession';
import { pushService } from '@/store/platform/push';

import { SilenceWarning } from './SilenceWarning';

/** A phone keeps its token when notifications are later blocked in its settings. A browser has no token to lose. */
function useBlockedOnThisPhone(): boolean {
  const user = useUser();
  const [blocked, setBlocked] = useState(false);
  // The user is loaded again whenever the app reconnects or registers its token.
  useEffect(() => {
    const service = pushService();
    if (service && !service.show) void service.getPermission().then((answer) => setBlocked(answer !== 'granted'));
  }, [user]);
  return blocked;
}

/** The permission is asked for when a rule is saved, which many recipients never do. */
export function PushOffNotice(): ReactNode {
  const navigation = useAppNavigation();
  const user = useUser();
  const blocked = useBlockedOnThisPhone();
  const { data: push } = useRead(getNtfyTopic, {});
  const [dismissed, setDismissed] = useState(false);
  if (!push || !user?.preferences.push || dismissed) return null;
  const isSetUp = push.url !== null || push.app_push;
  const arrives = push.subscribed || (push.app_push && user.push_tokens.length > 0 && !blocked);
  if (!isSetUp || arrives) return null;
  return (
    <SilenceWarning
      text="Push is off for you. Tap to set it up"
      onPress={() => navigation.navigate('Settings')}
      onHide={() => setDismissed(true)}
    />
  );
}
