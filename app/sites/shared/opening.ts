import { useIsFocused } from '@react-navigation/native';
import { useEffect } from 'react';

import type { ScreenParams } from '@/constants/screens';
import { useAppNavigation } from '@/hooks/useAppNavigation';
import { useIsWide } from '@/hooks/useTheme';

export const DETAIL_SCREENS = { sites: 'SiteDetail', groups: 'GroupDetail', projects: 'ProjectDetail' } as const;
export type ListName = keyof typeof DETAIL_SCREENS;

/** `open` is what the side panel of a wide screen shows. */
export type SitesParams = NonNullable<ScreenParams['Sites']> & { open?: string };

export interface ListProps {
  openId: string | undefined;
  onOpen(id: string): void;
  /** The side panel is empty, so the list opens its first entry. */
  opensFirst: boolean;
}

/** Leaves the editor of something new: for its detail when it was added from its list, else back to where the user was. */
export function useShowAdded(list: ListName): (id: string) => void {
  const navigation = useAppNavigation();
  const wide = useIsWide();
  return (id) => {
    const { routes, index } = navigation.getState();
    const params: SitesParams = { list, open: id };
    if (routes[index - 1]?.name !== 'Sites') navigation.goBack();
    else if (wide) navigation.popTo('Sites', params);
    else navigation.replace(DETAIL_SCREENS[list], { id });
  };
}

export function useShowOnMap(): (params: ScreenParams['Map']) => void {
  const navigation = useAppNavigation();
  return (params) => navigation.navigate('MapTab', { screen: 'Map', params, pop: true });
}

export function useOpenFirst({ opensFirst, onOpen }: ListProps, firstId: string | undefined): void {
  const focused = useIsFocused();
  useEffect(() => {
    if (opensFirst && focused && firstId) onOpen(firstId);
  }, [opensFirst, focused, firstId, onOpen]);
}
