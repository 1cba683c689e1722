import { groupBy } from 'es-toolkit';
import { useState, type ReactNode } from 'react';

import { Button } from '@/components/ui/Button';
import { ActionsDialog, type MenuAction } from '@/components/ui/Dialog';
import { TONE_ICONS } from '@/components/ui/States';
import { SEVERITY_TONES, type Alert } from '@/domain/alerts/schemas';
import { countOf } from '@/domain/measures/format';
import { useAction } from '@/hooks/useAction';
import { useHasRole } from '@/hooks/useSession';
import { acknowledgeAll } from '@/store/writes/alerts';

const MOST_NAMES = 10;

/** Answers all the alerts of one frost together, or all that are shown. */
export function AcknowledgeSeveral({ alerts }: { alerts: Alert[] }): ReactNode {
  const [choosing, setChoosing] = useState(false);
  const [acknowledge] = useAction(acknowledgeAll);
  // The alerts of a shared site come without their rule, and are their owner's to answer.
  const active = alerts.filter((alert) => alert.state === 'active' && alert.rule_id !== null);
  if (!useHasRole('operator') || active.length < 2) return null;

  function choices(): MenuAction[] {
    const groups = Object.values(groupBy(active, ({ severity, name }) => `${severity} ${name}`));
    const byName = groups.slice(0, MOST_NAMES).map((alike): MenuAction => ({
      label: alike[0].name,
      detail: countOf(alike.length, 'alert'),
      icon: TONE_ICONS[SEVERITY_TONES[alike[0].severity]],
      onPress: () => acknowledge(alike),
    }));
    if (groups.length === 1) return byName;
    return [
      ...byName,
      {
        label: 'All of them',
        detail: countOf(active.length, 'alert'),
        icon: 'check-all',
        onPress: () => acknowledge(active),
      },
    ];
  }

  return (
    <>
      <Button fill kind="secondary" label="Acknowledge several" onPress={() => setChoosing(true)} />
      {choosing && (
        <ActionsDialog title="Acknowledge together" actions={choices()} onClose={() => setChoosing(false)} />
      )}
    </>
  );
}
