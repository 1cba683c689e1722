import { useState, type ReactNode } from 'react';

import { Button } from '@/components/ui/Button';
import { ConfirmDialog, type MenuActions } from '@/components/ui/Dialog';
import { IconTile } from '@/components/ui/ListRow';
import { LINE_KINDS } from '@/domain/lines/kinds';
import type { Line } from '@/domain/lines/schemas';
import { changesBetween } from '@/domain/patches';
import { formatDistance } from '@/domain/sites/distances';
import type { Site } from '@/domain/sites/schemas';
import { useIsPending } from '@/hooks/useEstate';
import { useMayManage } from '@/hooks/useMayManage';
import { useUnits } from '@/hooks/useSession';
import { changeLine, removeLine } from '@/store/writes/lines';

import { LineDialog } from '../edit/LineDialog';
import { DetailSheet, type SheetActions } from './DetailSheet';

export function LineSheet({
  line,
  site,
  onShow,
  onDraw,
  onClose,
}: SheetActions & { line: Line; site: Site }): ReactNode {
  const [edited, setEdited] = useState<Line>();
  const [deleting, setDeleting] = useState(false);
  const { label, icon } = LINE_KINDS[line.kind];
  const facts = [site.name, label, formatDistance(line.length_m, useUnits()), useIsPending(line.id) && 'pending'];
  const edits: MenuActions = [
    { label: 'Reshape', icon: 'vector-polyline', onPress: () => onDraw('line', site.id, line.id) },
    { label: 'Edit line', icon: 'pencil', onPress: () => setEdited(line) },
    { label: 'Delete line', icon: 'delete-outline', danger: true, onPress: () => setDeleting(true) },
  ];
  return (
    <DetailSheet
      title={line.name}
      detail={facts.filter(Boolean).join(' · ')}
      leading={<IconTile name={icon} />}
      actions={useMayManage(line) ? edits : []}
      onClose={onClose}
    >
      <Button
        kind="secondary"
        icon="map-marker-radius"
        label="Whole site"
        onPress={() => onShow({ kind: 'site', id: site.id })}
      />
      {edited && (
        <LineDialog
          line={edited}
          onSave={(fields) => changeLine(line, changesBetween(edited, fields)).then(() => setEdited(undefined))}
          onClose={() => setEdited(undefined)}
        />
      )}
      {deleting && (
        <ConfirmDialog
          danger
          title={`Delete ${line.name}?`}
          message="It leaves the map for every member."
          confirmLabel="Delete"
          onConfirm={() => removeLine(line).then(onClose)}
          onClose={() => setDeleting(false)}
        />
      )}
    </DetailSheet>
  );
}
