import { useState, type ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { emptySketch, shapeOf as outlineOf } from '@/components/map/sketch';
import { Button, IconButton } from '@/components/ui/Button';
import { Chip } from '@/components/ui/Choices';
import { ConfirmDialog } from '@/components/ui/Dialog';
import { Row } from '@/components/ui/Layout';
import { Text } from '@/components/ui/Text';
import { formatHectares } from '@/domain/measures/format';
import { shapeOf } from '@/domain/sites/geometry';
import { useAction } from '@/hooks/useAction';
import { useUnits } from '@/hooks/useSession';
import type { MapTarget, Sketch } from '@/map/protocol';
import { changeArea } from '@/store/sites';

import { MapCard } from '../MapCard';
import { NewAreaDialog } from './NewAreaDialog';
import type { Drawing } from './useDrawing';

const KINDS = {
  polygon: {
    label: 'Outline',
    icon: 'vector-polygon',
    toStart: 'Tap each corner in turn.',
    toAdjust: 'Drag a corner, or the middle of a side.',
  },
  circle: {
    label: 'Pivot',
    icon: 'vector-circle',
    toStart: 'Tap the centre of the pivot.',
    toAdjust: 'Drag its centre or its edge.',
  },
} as const;

export function SketchBar({ drawing, onEnd }: { drawing: Drawing; onEnd(selected: MapTarget): void }): ReactNode {
  const { site, area, sketch, undo } = drawing;
  const units = useUnits();
  const [dialog, setDialog] = useState<'name' | 'discard'>();
  const outline = outlineOf(sketch);
  const hectares = outline && shapeOf(outline)?.hectares;
  const leave = (): void => onEnd(area ? { kind: 'area', id: area.id } : { kind: 'site', id: site.id });
  const [save, saving] = useAction(async () => {
    if (!area) return setDialog('name');
    if (outline) await changeArea(area, outline);
    leave();
  });
  const kindChip = (kind: Sketch['kind']): ReactNode => (
    <Chip
      label={KINDS[kind].label}
      icon={KINDS[kind].icon}
      selected={sketch.kind === kind}
      onPress={() => sketch.kind !== kind && drawing.change(emptySketch(kind))}
    />
  );
  return (
    <MapCard role="group" aria-label="Drawing">
      <Row>
        <Text variant="strong" numberOfLines={1} style={styles.fill}>
          {area ? `Reshape ${area.name}` : `New area at ${site.name}`}
        </Text>
        {!!hectares && <Text variant="value">{formatHectares(hectares, units)}</Text>}
      </Row>
      <Text variant="small" colour="muted">
        {KINDS[sketch.kind][outline ? 'toAdjust' : 'toStart']}
      </Text>
      {!area && (
        <Row wrap>
          {kindChip('polygon')}
          {kindChip('circle')}
        </Row>
      )}
      <Row>
        <IconButton icon="undo" label="Undo" disabled={!undo} onPress={() => undo?.()} />
        <Button fill kind="secondary" label="Cancel" onPress={undo ? () => setDialog('discard') : leave} />
        <Button fill label={area ? 'Save' : 'Next'} disabled={!hectares || !undo} busy={saving} onPress={save} />
      </Row>
      {dialog === 'name' && outline && (
        <NewAreaDialog
          site={site}
          outline={outline}
          onAdded={(id) => onEnd({ kind: 'area', id })}
          onClose={() => setDialog(undefined)}
        />
      )}
      {dialog === 'discard' && (
        <ConfirmDialog
          danger
          title="Discard this drawing?"
          message="What you drew has not been saved."
          cancelLabel="Keep drawing"
          confirmLabel="Discard"
          onConfirm={leave}
          onClose={() => setDialog(undefined)}
        />
      )}
    </MapCard>
  );
}

const styles = StyleSheet.create({ fill: { flex: 1 } });
