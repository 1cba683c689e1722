import type { ReactNode } from 'react';
import { useWatch } from 'react-hook-form';
import { View } from 'react-native';

import { widgetSchema } from '@/domain/dashboards/schemas';

import { WidgetCard } from './WidgetCard';

/** The widget or graph of the surrounding form, once it has something to show. */
export function Preview(): ReactNode {
  const widget = widgetSchema.safeParse({ type: 'line', ...useWatch(), title: 'Preview' }).data;
  if (!widget?.channel_ids.length) return null;
  return (
    <View>
      <WidgetCard widget={widget} />
    </View>
  );
}
