import { useNavigation } from '@react-navigation/native';
import type { NativeStackNavigationProp, NativeStackScreenProps } from '@react-navigation/native-stack';

import type { ScreenParams, TabParams } from '@/constants/screens';

export type ScreenProps<Name extends keyof ScreenParams> = NativeStackScreenProps<AllParams, Name>;

type AllParams = { [Name in keyof ScreenParams]: ScreenParams[Name] } & TabParams;

/** A screen opens within the current tab. To change tab: `navigate('MapTab', { screen: 'Map', params, pop: true })`. */
export function useAppNavigation(): NativeStackNavigationProp<AllParams> {
  return useNavigation();
}
