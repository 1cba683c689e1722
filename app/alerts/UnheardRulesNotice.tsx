import { useState, type ReactNode } from 'react';

import { getUnheardRules } from '@/domain/alerts/calls';
import { countOf } from '@/domain/measures/format';
import { useAppNavigation } from '@/hooks/useAppNavigation';
import { useRead } from '@/hooks/useRead';
import { useHasRole } from '@/hooks/useSession';

import { SilenceWarning } from './SilenceWarning';

/** Tells admins of rules whose alerts would wake nobody. Once closed, it returns when there are more of them. */
export function UnheardRulesNotice(): ReactNode {
  const navigation = useAppNavigation();
  const total = useRead(getUnheardRules, useHasRole('admin') ? { query: { limit: 1 } } : null).data?.total ?? 0;
  const [dismissed, setDismissed] = useState(0);
  if (total <= dismissed) return null;
  return (
    <SilenceWarning
      text={`${countOf(total, 'rule reaches', 'rules reach')} nobody outside the app`}
      onPress={() => navigation.navigate('UnheardRules')}
      onHide={() => setDismissed(total)}
    />
  );
}
