import { useState, type ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { LeaveGuard } from '@/components/form/FormScreen';
import { courseOf, EMPTY_SKETCHES, shapeOf as outlineOf } from '@/components/map/sketch';
import { Button, IconButton } from '@/components/ui/Button';
import { Chip } from '@/components/ui/Choices';
import { Dialog } from '@/components/ui/Dialog';
import { Row } from '@/components/ui/Layout';
import { Text } from '@/components/ui/Text';
import { metresAlong } from '@/domain/lines/geometry';
import { formatHectares } from '@/domain/measures/format';
import { formatDistance } from '@/domain/sites/distances';
import { crossesItself, shapeOf } from '@/domain/sites/geometry';
import { useAction } from '@/hooks/useAction';
import { useUnits } from '@/hooks/useSession';
import type { MapTarget, Sketch } from '@/map/protocol';
import { addLine, changeLine } from '@/store/writes/lines';
import { changeArea } from '@/store/writes/sites';

import { MapCard } from '../MapCard';
import { LineDialog } from './LineDialog';
import { NewAreaDialog } from './NewAreaDialog';
import type { Drawing } from './useDrawing';

const KINDS = {
  polygon: {
    label: 'Outline',
    icon: 'vector-polygon',
    toStart: 'Tap each corner in turn.',
    toAdjust: 'Drag a corner or the middle of a side. Tap a corner to remove it.',
  },
  circle: {
    label: 'Pivot',
    icon: 'vector-circle',
    toStart: 'Tap the centre of the pivot.',
    toAdjust: 'Drag its centre or its edge.',
  },
  line: {
    label: 'Line',
    icon: 'vector-polyline',
    toStart: 'Tap along the track, pipe, channel, fence or creek.',
    toAdjust: 'Tap to go on, or drag a point. Tap a point to remove it.',
  },
} as const;

const UNSAVED = 'What you drew has not been saved.';

function DiscardDialog({ onDiscard, onKeep }: { onDiscard(): void; onKeep(): void }): ReactNode {
  const footer = (
    <>
      <Button fill kind="secondary" label="Keep drawing" onPress={onKeep} />
      <Button fill kind="danger" label="Discard" onPress={onDiscard} />
    </>
  );
  return (
    <Dialog title="Discard this drawing?" footer={footer} onClose={onKeep}>
      <Text>{UNSAVED}</Text>
    </Dialog>
  );
}

export function SketchBar({ drawing, onEnd }: { drawing: Drawing; onEnd(selected: MapTarget): void }): ReactNode {
  const { site, area, line, sketch, undo, resume } = drawing;
  const units = useUnits();
  const [dialog, setDialog] = useState<'name' | 'discard'>();
  const outline = outlineOf(sketch);
  const hectares = outline && shapeOf(outline)?.hectares;
  const course = courseOf(sketch);
  const crosses = !!outline && 'geometry' in outline && crossesItself(outline.geometry);
  const isEmpty = sketch === EMPTY_SKETCHES[sketch.kind];
  const reshaped = area ?? line;
  // An imported boundary may have crossed itself all along, which must not stop it from being reshaped.
  const isComplete = course !== null || (!!hectares && (!crosses || area !== undefined));

  function end(selected: MapTarget): void {
    onEnd(selected);
    drawing.clear();
  }
  const leave = (): void =>
    end(reshaped ? { kind: area ? 'area' : 'line', id: reshaped.id } : { kind: 'site', id: site.id });
  const [save, saving] = useAction(async () => {
    if (!reshaped) return setDialog('name');
    if (area && outline) await changeArea(area, outline);
    if (line && course) await changeLine(line, { geometry: course });
    leave();
  });
  const kindChip = (kind: Sketch['kind']): ReactNode => (
    <Chip
      label={KINDS[kind].label}
      icon={KINDS[kind].icon}
      selected={sketch.kind === kind}
      onPress={() => sketch.kind !== kind && drawing.change(EMPTY_SKETCHES[kind])}
    />
  );
  return (
    <MapCard role="group" aria-label="Drawing">
      <Row>
        <Text variant="strong" numberOfLines={1} style={styles.fill}>
          {reshaped ? `Reshape ${reshaped.name}` : `New ${sketch.kind === 'line' ? 'line' : 'area'} at ${site.name}`}
        </Text>
        {!!hectares && <Text variant="value">{formatHectares(hectares, units)}</Text>}
        {course && <Text variant="value">{formatDistance(metresAlong(course), units)}</Text>}
      </Row>
      <Text role="status" variant="small" colour={crosses ? 'warning' : 'muted'}>
        {crosses
          ? 'The outline crosses itself. Go on round it, drag a corner or undo.'
          : KINDS[sketch.kind][(outline ?? course) ? 'toAdjust' : 'toStart']}
      </Text>
      {isEmpty && (
        <Row wrap>
          {kindChip('polygon')}
          {kindChip('circle')}
          {kindChip('line')}
        </Row>
      )}
      <Row>
        <IconButton icon="undo" label="Undo" disabled={!undo} onPress={() => undo?.()} />
        <Button fill kind="secondary" label="Cancel" onPress={undo && !isEmpty ? () => setDialog('discard') : leave} />
        <Button fill label={reshaped ? 'Save' : 'Next'} disabled={!isComplete || !undo} busy={saving} onPress={save} />
      </Row>
      {dialog === 'name' && outline && (
        <NewAreaDialog
          site={site}
          outline={outline}
          onAdded={(id) => end({ kind: 'area', id })}
          onClose={() => setDialog(undefined)}
        />
      )}
      {dialog === 'name' && course && (
        <LineDialog
          onSave={async (fields) =>
            end({ kind: 'line', id: await addLine({ ...fields, geometry: course, site_id: site.id }) })
          }
          onClose={() => setDialog(undefined)}
        />
      )}
      {dialog === 'discard' && <DiscardDialog onDiscard={leave} onKeep={() => setDialog(undefined)} />}
      {resume && <DiscardDialog onDiscard={drawing.clear} onKeep={resume} />}
      <LeaveGuard active={!!undo && !isEmpty} message={UNSAVED} />
    </MapCard>
  );
}

const styles = StyleSheet.create({ fill: { flex: 1 } });
