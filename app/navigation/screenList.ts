import type { ComponentType } from 'react';

import type { ScreenParams } from '@/constants/screens';
import type { ScreenProps } from '@/hooks/useAppNavigation';

/** A feature's screens. `path` follows the tab's in the URL; parameters that it does not name go in the query. */
export type ScreenList = {
  [Name in keyof ScreenParams]?: { component: ComponentType<ScreenProps<Name>>; path: string };
};
