import { useState, type ReactNode } from 'react';

import { Button } from '@/components/ui/Button';
import { Segmented } from '@/components/ui/Choices';
import { Card } from '@/components/ui/Layout';
import { ListRow } from '@/components/ui/ListRow';
import { Screen } from '@/components/ui/Screen';
import { ROLE_WORDS } from '@/domain/accounts/roles';
import { countOf } from '@/domain/measures/format';
import { listMembers } from '@/domain/members/calls';
import type { Member } from '@/domain/members/schemas';
import { useAppNavigation, type ScreenProps } from '@/hooks/useAppNavigation';
import { useNow } from '@/hooks/useNow';
import { useUser } from '@/hooks/useSession';
import type { MaybePending } from '@/hooks/useWithQueued';

import { describeOffer } from './offers';
import { ROLE_ICONS } from './roleIcons';
import { SearchedList } from './SearchedList';
import { ShareButtons } from './ShareButtons';
import { ShareList } from './ShareList';

const LISTS = [
  { value: 'people', label: 'People' },
  { value: 'shares', label: 'Shared sites' },
] as const;

function MemberRow({ member }: { member: MaybePending<Member> }): ReactNode {
  const { navigate } = useAppNavigation();
  const now = useNow();
  const { id, role, site_ids: sites, display_name: name, email, invite_expires_at: expiry } = member;
  const isYou = useUser()?.id === member.user_id;
  const isBeingRemoved = member.pending === 'removal pending';
  const facts = [
    ROLE_WORDS[role].name,
    role === 'viewer' && (sites === 'all' ? 'All sites' : countOf(sites.length, 'site')),
    expiry ? describeOffer(expiry, now) : email,
    member.pending && 'Change pending',
  ];
  return (
    <Card flush>
      <ListRow
        icon={expiry ? 'email-outline' : ROLE_ICONS[role]}
        title={isYou ? `${name} (you)` : (name ?? email)}
        colour={isBeingRemoved ? 'warning' : undefined}
        detail={isBeingRemoved ? 'Removal pending: still has access' : facts.filter(Boolean).join(' · ')}
        onPress={() => navigate('Member', { id })}
      />
    </Card>
  );
}

export function MembersScreen({ navigation }: ScreenProps<'Members'>): ReactNode {
  const [list, setList] = useState<'people' | 'shares'>('people');
  const invite = (
    <Button icon="account-plus" label="Invite someone" onPress={() => navigation.navigate('InviteMember')} />
  );
  return (
    <Screen title="Members & Sharing" holdsList footer={list === 'people' ? invite : <ShareButtons />}>
      <Segmented<typeof list> label="Show" options={LISTS} value={list} onChange={setList} />
      {list === 'people' ? (
        <SearchedList<Member>
          call={listMembers}
          textOf={(member) => `${member.display_name ?? ''} ${member.email}`}
          row={(member) => <MemberRow member={member} />}
        />
      ) : (
        <ShareList />
      )}
    </Screen>
  );
}
