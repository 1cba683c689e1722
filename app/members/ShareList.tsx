import { useState, type ReactNode } from 'react';

import { IconButton } from '@/components/ui/Button';
import { ConfirmDialog } from '@/components/ui/Dialog';
import { Card } from '@/components/ui/Layout';
import { ListRow } from '@/components/ui/ListRow';
import { EmptyState } from '@/components/ui/States';
import type { Share } from '@/domain/members/schemas';
import { endShare, listShares } from '@/domain/members/shareCalls';
import { useMembership } from '@/hooks/useSession';
import type { MaybePending } from '@/hooks/useWithQueued';
import { submitRemoval } from '@/store/queue/listed';
import { serverNow } from '@/store/server/clock';

import { describeOffer } from './offers';
import { SearchedList } from './SearchedList';

function ShareRow({ share, onEnd }: { share: MaybePending<Share>; onEnd(): void }): ReactNode {
  const received = share.to_org_id === useMembership()?.org_id;
  const otherSide = received ? `Shared by ${share.from_org_name}` : `Shared with ${share.to_org_name}`;
  const standing = share.code_expires_at ? describeOffer(share.code_expires_at, serverNow()) : otherSide;
  return (
    <Card flush>
      <ListRow
        icon={received ? 'tray-arrow-down' : 'share-variant'}
        title={share.site_name}
        detail={share.pending ? `${standing} · ${share.pending}` : standing}
        trailing={
          <IconButton
            icon="link-variant-off"
            colour="muted"
            label={`End the share of ${share.site_name}`}
            disabled={!!share.pending}
            onPress={onEnd}
          />
        }
      />
    </Card>
  );
}

export function ShareList(): ReactNode {
  const [ending, setEnding] = useState<Share>();
  return (
    <>
      <SearchedList<Share>
        call={listShares}
        textOf={(share) => `${share.site_name} ${share.from_org_name} ${share.to_org_name ?? ''}`}
        row={(share) => <ShareRow share={share} onEnd={() => setEnding(share)} />}
        empty={
          <EmptyState
            icon="share-variant"
            title="No shared sites"
            text="Let another organisation on this server watch one of your sites, or enter the code for one of theirs."
          />
        }
      />
      {ending && (
        <ConfirmDialog
          danger
          title={`End the share of ${ending.site_name}?`}
          message={
            ending.to_org_name
              ? `It leaves the map, dashboards and reports of ${ending.to_org_name} at once.`
              : 'Its code stops working.'
          }
          confirmLabel="End share"
          onConfirm={() => submitRemoval(endShare, ending.id, `End the share of ${ending.site_name}`)}
          onClose={() => setEnding(undefined)}
        />
      )}
    </>
  );
}
