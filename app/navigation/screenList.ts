import type { ComponentType } from 'react';

import type { NeededRole } from '@/components/NotAllowedScreen';
import type { ScreenParams } from '@/constants/screens';
import type { ScreenProps } from '@/hooks/useAppNavigation';

/**
 * A feature's screens. `path` follows the tab's in the URL; parameters that it does not name go in the query.
 * `role` is the least that may open the screen.
 */
export type ScreenList = {
  [Name in keyof ScreenParams]?: { component: ComponentType<ScreenProps<Name>>; path: string; role?: NeededRole };
};
