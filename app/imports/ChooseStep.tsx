import type { ReactNode } from 'react';

import { Button } from '@/components/ui/Button';
import type { IconName } from '@/components/ui/Icon';
import { Card } from '@/components/ui/Layout';
import { ListRow, SectionHeader } from '@/components/ui/ListRow';
import { Screen } from '@/components/ui/Screen';
import { EmptyState } from '@/components/ui/States';
import { CSV_TYPE } from '@/domain/csv';
import type { Kind } from '@/domain/imports/fields';
import { MAX_FILE_BYTES, MAX_ROWS, megabytes } from '@/domain/imports/limits';
import { SAMPLE_FILES } from '@/domain/imports/samples';
import { countOf } from '@/domain/measures/format';
import { useAction } from '@/hooks/useAction';
import { useAppNavigation } from '@/hooks/useAppNavigation';
import { saveFile } from '@/store/platform/files';

import { ConnectionNotice } from './ConnectionNotice';

const LIST_FORMATS = 'A spreadsheet (XLSX, CSV or TSV), or points in GeoJSON, KML, KMZ, GPX or a zipped shapefile.';

export const INTRODUCTIONS: Record<Kind, { icon: IconName; title: string; text: string; columns: string }> = {
  sites: {
    icon: 'map-marker-multiple',
    title: 'Bring in a list of sites',
    text: LIST_FORMATS,
    columns: 'Each row needs a position. It can also give a name, id, project, use and notes.',
  },
  devices: {
    icon: 'access-point-plus',
    title: 'Bring in a list of devices',
    text: LIST_FORMATS,
    columns: 'A row can name its site, groups, tags and template. Templates bring channels and alert rules.',
  },
  areas: {
    icon: 'vector-polygon',
    title: 'Bring in field boundaries',
    text: 'GeoJSON, KML, KMZ or a zipped shapefile, projected or not. Pivots can come from a spreadsheet.',
    columns: 'Names, crops and sites are read from the attributes.',
  },
  lines: {
    icon: 'vector-polyline',
    title: 'Bring in tracks, pipes and fences',
    text: 'GPX from a GPS or a phone, or lines in GeoJSON, KML, KMZ or a zipped shapefile.',
    columns: 'Whether it is a track, pipe, channel, fence or creek is read from its name or attributes.',
  },
};

export interface StepProps {
  kind: Kind;
  kindChoice: ReactNode;
  onPick(): void;
}

export function ChooseStep({ kind, kindChoice, onPick }: StepProps): ReactNode {
  const { columns, ...introduction } = INTRODUCTIONS[kind];
  const navigation = useAppNavigation();
  const [saveSample] = useAction(() => saveFile(`sample-${kind}.csv`, CSV_TYPE, SAMPLE_FILES[kind]));
  return (
    <Screen title="Import">
      {kindChoice}
      <ConnectionNotice job="Importing" />
      <Card flush>
        <EmptyState {...introduction}>
          <Button icon="file-upload" label="Choose a file" onPress={onPick} />
        </EmptyState>
      </Card>
      <SectionHeader title="Your file" detail={`Up to ${countOf(MAX_ROWS, 'row')} and ${megabytes(MAX_FILE_BYTES)}`} />
      <Card flush>
        <ListRow icon="table-search" title="Use it as it is" detail={columns} />
        <ListRow
          icon="sync"
          title="Import it again to update"
          detail="Nothing is doubled or deleted, and you see a preview first."
        />
        <ListRow
          icon="download"
          title="Save a sample file"
          detail="No list yet? Fill this one in."
          onPress={saveSample}
        />
        <ListRow
          icon="chart-timeline-variant"
          title="Is it a logger's file?"
          detail="Import its readings instead."
          onPress={() => navigation.navigate('ImportReadings')}
        />
      </Card>
    </Screen>
  );
}
