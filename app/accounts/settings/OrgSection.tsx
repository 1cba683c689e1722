import { useState, type ReactNode } from 'react';

import { ConfirmDialog } from '@/components/ui/Dialog';
import { Card } from '@/components/ui/Layout';
import { ListRow, SectionHeader } from '@/components/ui/ListRow';
import { ROLE_WORDS } from '@/domain/accounts/roles';
import { leaveOrg } from '@/domain/members/calls';
import { useAppNavigation } from '@/hooks/useAppNavigation';
import { useMembership } from '@/hooks/useSession';
import { request } from '@/store/server/request';

export function OrgSection(): ReactNode {
  const { navigate } = useAppNavigation();
  const own = useMembership();
  const [leaving, setLeaving] = useState(false);
  if (!own) return null;
  return (
    <>
      <SectionHeader title="Organisation" detail={`You are ${ROLE_WORDS[own.role].withArticle}`} />
      <Card flush>
        <ListRow
          icon="domain"
          title={own.org_name}
          detail={own.timezone.replaceAll('_', ' ')}
          onPress={own.role === 'admin' ? () => navigate('EditOrg') : undefined}
        />
        <ListRow icon="email-open" title="Join another organisation" onPress={() => navigate('PasteInvitation')} />
        <ListRow
          icon="exit-run"
          colour="alarm"
          title="Leave organisation"
          trailing={null}
          onPress={() => setLeaving(true)}
        />
        {own.role === 'admin' && (
          <ListRow icon="delete" colour="alarm" title="Delete organisation" onPress={() => navigate('DeleteOrg')} />
        )}
      </Card>
      {leaving && (
        <ConfirmDialog
          danger
          title={`Leave ${own.org_name}?`}
          message="You stop seeing its sites and getting its alerts. To come back you need a new invitation."
          confirmLabel="Leave"
          onConfirm={() => request(leaveOrg, { params: { id: own.org_id } })}
          onClose={() => setLeaving(false)}
        />
      )}
    </>
  );
}
