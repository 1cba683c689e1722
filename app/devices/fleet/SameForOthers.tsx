import { uniq } from 'es-toolkit';
import { useState, type ReactNode } from 'react';

import { Button, IconButton } from '@/components/ui/Button';
import { ConfirmDialog } from '@/components/ui/Dialog';
import { Card, Row } from '@/components/ui/Layout';
import { ListRow, ToggleRow } from '@/components/ui/ListRow';
import { Text } from '@/components/ui/Text';
import { SPACE } from '@/constants/theme';
import type { RuleEdit } from '@/domain/alerts/bulkCalls';
import { changesMarks, nameChanges } from '@/domain/devices/sharedEdits';
import { countOf } from '@/domain/measures/format';
import { useEntity } from '@/hooks/useEstate';
import { useAppDispatch, useAppSelector } from '@/hooks/useStore';
import { usePalette } from '@/hooks/useTheme';
import { offerClosed, type Offer, type RepeatableEdit } from '@/store/offer/slice';
import { repeatEdit } from '@/store/writes/fleet';

const RULE_PARTS: Record<RuleEdit['fields'][number], string> = {
  name: 'name',
  enabled: 'on or off',
  channel_id: 'what it watches for',
  condition: 'what it watches for',
  threshold: 'what it watches for',
  clear_threshold: 'what it watches for',
  follows_mark: 'what it watches for',
  duration_s: 'duration',
  only_while: '“Only while”',
  schedule: 'months and hours',
  severity: 'severity',
  notify: 'who is told',
  recipient_user_ids: 'who is told',
  repeat_s: 'repeat',
  escalation: 'escalation',
};

function linesOf(edit: RepeatableEdit): { title: string; detail: string }[] {
  if (edit.kind === 'field') return [{ title: `Channel ${edit.label}`, detail: `Fed by ${edit.answer.field}` }];
  if (edit.kind === 'rule') {
    const parts = uniq(edit.edit?.fields.map((field) => RULE_PARTS[field]) ?? []);
    return [{ title: `Rule ${edit.name}`, detail: edit.edit ? `Changed: ${parts.join(', ')}` : 'New' }];
  }
  return edit.edits.map(({ before, after }) => ({
    title: `Channel ${after.label}`,
    detail: before ? `Changed: ${nameChanges(before, after) || 'keys'}` : 'New',
  }));
}

function RepeatDialog({ offer, onClose }: { offer: Offer; onClose(): void }): ReactNode {
  const site = useEntity('sites', offer.siteId);
  const [onlyThisSite, setOnlyThisSite] = useState(false);
  const ids = onlyThisSite ? offer.idsAtSite : offer.ids;
  return (
    <ConfirmDialog
      title={`The same as ${offer.deviceName}`}
      confirmLabel={`Change ${countOf(ids.length, 'device')}`}
      onConfirm={() => repeatEdit(offer.edit, ids)}
      onClose={onClose}
    >
      <Card flush>
        {linesOf(offer.edit).map((line, index) => (
          <ListRow key={index} {...line} />
        ))}
      </Card>
      <Text variant="small" colour="muted">
        Only what you changed is copied, in each device’s own unit.
        {offer.edit.kind === 'channels' &&
          offer.edit.edits.some(changesMarks) &&
          ' A device with other marks keeps them.'}
      </Text>
      {offer.idsAtSite.length > 0 && offer.idsAtSite.length < offer.ids.length && (
        <Card flush>
          <ToggleRow label={`Only at ${site?.name ?? 'its site'}`} value={onlyThisSite} onChange={setOnlyThisSite} />
        </Card>
      )}
    </ConfirmDialog>
  );
}

/** After a channel or a rule is edited, offers the same for the other devices of that template. */
export function SameForOthers(): ReactNode {
  const dispatch = useAppDispatch();
  const palette = usePalette();
  const offer = useAppSelector((state) => state.offer);
  const [reviewed, setReviewed] = useState<Offer>();
  if (!offer) return null;
  return (
    <Row gap="xs" role="status" style={{ backgroundColor: palette.card, paddingLeft: SPACE.l }}>
      <Text variant="small" style={{ flex: 1 }}>
        {countOf(offer.ids.length, 'other device')} of this template
      </Text>
      <Button kind="quiet" label="Do the same" onPress={() => setReviewed(offer)} />
      <IconButton icon="close" colour="muted" label="Leave the others" onPress={() => dispatch(offerClosed())} />
      {reviewed === offer && <RepeatDialog offer={offer} onClose={() => setReviewed(undefined)} />}
    </Row>
  );
}
