import { useState, type ReactNode } from 'react';

import { LiveList } from '@/components/LiveList';
import { Button } from '@/components/ui/Button';
import { Dialog } from '@/components/ui/Dialog';
import { Card } from '@/components/ui/Layout';
import { ListRow } from '@/components/ui/ListRow';
import { Notice } from '@/components/ui/States';
import { countOf, withThousands } from '@/domain/measures/format';

import type { Coverage } from './useGroupRules';

const NAMED_AT_ONCE = 3;

/** How many members get a rule, and by name those that cannot. */
export function CoverageNotice({ members, unfit }: Coverage): ReactNode {
  const [listing, setListing] = useState(false);
  if (unfit.length === 0)
    return (
      <Notice text={`Goes to ${countOf(members, 'member')} now and to all that join later, each in its own unit.`} />
    );
  const lines = unfit.slice(0, NAMED_AT_ONCE).map(({ device, reason }) => `${device.name}: ${reason}`);
  const heading = `${withThousands(unfit.length)} of ${countOf(members, 'member')} cannot have this rule`;
  return (
    <Notice tone="warning" text={[`${heading}.`, ...lines].join('\n')}>
      {unfit.length > NAMED_AT_ONCE && (
        <Button kind="secondary" label="Show them all" onPress={() => setListing(true)} />
      )}
      {listing && (
        <Dialog holdsList title={heading} onClose={() => setListing(false)}>
          <Card flush fill>
            <LiveList
              data={unfit}
              renderItem={({ item }) => <ListRow title={item.device.name} detail={item.reason} />}
            />
          </Card>
        </Dialog>
      )}
    </Notice>
  );
}
