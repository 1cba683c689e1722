import { useMemo, type ReactNode } from 'react';
import { View } from 'react-native';

import { Drawing, useGraphLayout } from '@/components/graphs/Drawing';
import type { GraphContent } from '@/components/graphs/useGraph';
import { FONT_SIZE } from '@/constants/theme';
import { plainLine } from '@/domain/graphs/plainLine';
import type { ImportedColumn } from '@/domain/loggers/calls';
import { MINUTE } from '@/domain/time';

import { valuesText } from './wording';

const HEIGHT = 150;

export function ColumnGraph({ column, timeZone }: { column: ImportedColumn; timeZone: string }): ReactNode {
  const content = useMemo((): GraphContent | undefined => {
    const points = (column.points ?? []).map(([ts, value]) => ({ ts, value }));
    if (points.length === 0) return undefined;
    const period = { from: points[0].ts - MINUTE, to: points[points.length - 1].ts + MINUTE };
    return {
      subject: column.label,
      lines: [plainLine(column.label, column.channel_unit, points)],
      water: [],
      annotations: [],
      timeZone,
      period,
    };
  }, [column, timeZone]);
  const { layout, onLayout } = useGraphLayout(content, HEIGHT, FONT_SIZE.caption);
  return (
    <View role="img" aria-label={`${column.label}: ${valuesText(column)}`} onLayout={onLayout}>
      {layout && <Drawing layout={layout} />}
    </View>
  );
}
