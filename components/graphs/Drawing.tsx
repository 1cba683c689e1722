import { memo, useMemo, useState, type ReactNode } from 'react';
import { View, type LayoutChangeEvent } from 'react-native';
import Svg, { Path, Text } from 'react-native-svg';

import { FONT } from '@/constants/fonts';
import { GRAPH_COLOURS } from '@/constants/graphColours';
import { FONT_SIZE } from '@/constants/theme';
import { layOutGraph, type GraphLayout } from '@/domain/graphs/layout';
import { useThemeName } from '@/hooks/useTheme';

import type { GraphContent } from './useGraph';

/** Lays a graph out at the width of the view that is given `onLayout`. */
export function useGraphLayout(
  content: GraphContent | undefined,
  panelHeight: number,
  fontSize: number,
): { layout: GraphLayout | undefined; onLayout(event: LayoutChangeEvent): void } {
  const [width, setWidth] = useState(0);
  const colours = GRAPH_COLOURS[useThemeName()];
  const layout = useMemo(
    () => (content && width ? layOutGraph({ ...content, width, panelHeight, fontSize, colours }) : undefined),
    [content, width, panelHeight, fontSize, colours],
  );
  // A screen that is out of sight has no width; keeping the last spares it a jump when it returns.
  return { layout, onLayout: ({ nativeEvent }) => setWidth(Math.floor(nativeEvent.layout.width) || width) };
}

export const Drawing = memo(function Drawing({ layout }: { layout: GraphLayout }): ReactNode {
  return (
    <View aria-hidden style={{ pointerEvents: 'none' }}>
      <Svg width="100%" height={layout.height}>
        {layout.shapes.map(({ part, path, fill = 'none', stroke, width = 1, dashed, opacity }, index) => (
          <Path
            key={index}
            testID={`graph-${part}`}
            d={path}
            fill={fill}
            stroke={stroke}
            strokeWidth={width}
            strokeLinejoin="round"
            strokeDasharray={dashed ? '4 4' : undefined}
            opacity={opacity}
          />
        ))}
        {layout.labels.map(({ text, x, y, anchor, colour }, index) => (
          <Text
            key={index}
            x={x}
            y={y}
            textAnchor={anchor}
            fill={colour}
            fontFamily={FONT.regular}
            fontSize={FONT_SIZE.caption}
          >
            {text}
          </Text>
        ))}
      </Svg>
    </View>
  );
});
