import { useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { LiveList } from '@/components/LiveList';
import { ReadView } from '@/components/ReadView';
import { RecipientFields } from '@/components/rules/RecipientFields';
import { useDefaultPolicy, useReach } from '@/components/rules/useDefaultPolicy';
import { Button } from '@/components/ui/Button';
import { ConfirmDialog } from '@/components/ui/Dialog';
import { Column } from '@/components/ui/Layout';
import { SectionHeader } from '@/components/ui/ListRow';
import { Screen } from '@/components/ui/Screen';
import { EmptyState, Notice } from '@/components/ui/States';
import { SPACE } from '@/constants/theme';
import { getUnheardRules } from '@/domain/alerts/calls';
import { MAX_PAGE_SIZE } from '@/domain/fields';
import { countOf } from '@/domain/measures/format';
import { useRead } from '@/hooks/useRead';
import { saveRecipients } from '@/store/writes/rules';

import { RuleEntry } from './RuleEntry';

const NO_SENDER =
  'This server has no sender set up, so alerts show only while the app is open. Whoever runs it can turn on email with the setting LAPWING_SMTP_URL.';
const NOBODY_REACHED = 'These rules colour the map, but nobody gets a push, email, SMS or call from them.';

function RecipientsDialog({ ruleIds, onClose }: { ruleIds: string[]; onClose(): void }): ReactNode {
  const [policy, setPolicy] = useState(useDefaultPolicy());
  return (
    <ConfirmDialog
      title={`Who is told for ${countOf(ruleIds.length, 'rule')}`}
      confirmLabel="Save"
      onConfirm={() => saveRecipients(ruleIds, policy)}
      onClose={onClose}
    >
      <RecipientFields value={policy} onChange={setPolicy} />
    </ConfirmDialog>
  );
}

export function UnheardRulesScreen(): ReactNode {
  const read = useRead(getUnheardRules, { query: { limit: MAX_PAGE_SIZE } });
  const { data: reach } = useReach();
  const [choosing, setChoosing] = useState(false);
  const noSender = !!reach && !Object.values(reach.senders).includes(true);
  const ownIds = (read.data?.items ?? []).filter((rule) => !rule.group_rule_id).map(({ id }) => id);
  const fixAll = ownIds.length > 0 && !noSender && (
    <Button label="Choose who is told" onPress={() => setChoosing(true)} />
  );
  return (
    <Screen title="Rules that reach nobody" holdsList footer={fixAll}>
      <ReadView read={read}>
        {({ items, total }) =>
          total === 0 ? (
            <EmptyState
              icon="bell-check"
              tone="ok"
              title="Every rule reaches someone"
              text="Settings can send you a test."
            />
          ) : (
            <LiveList
              data={items}
              keyExtractor={({ id }) => id}
              ListHeaderComponent={
                <Column style={styles.entry}>
                  <Notice tone="warning" text={noSender ? NO_SENDER : NOBODY_REACHED} />
                  <SectionHeader
                    title="Rules"
                    detail={`${items.length < total ? `The first ${items.length} of ` : ''}${countOf(total, 'rule')}`}
                  />
                </Column>
              }
              renderItem={({ item }) => (
                <View style={styles.entry}>
                  <RuleEntry rule={item} showDevice />
                </View>
              )}
            />
          )
        }
      </ReadView>
      {choosing && <RecipientsDialog ruleIds={ownIds} onClose={() => setChoosing(false)} />}
    </Screen>
  );
}

const styles = StyleSheet.create({ entry: { paddingBottom: SPACE.s } });
