import type { NavigatorScreenParams } from '@react-navigation/native';

import type { RangeParams } from '@/domain/graphs/ranges';

/**
 * The screens that features open in one another, with their parameters. These end up in URLs, so they are strings.
 * A feature adds the screens that only it opens in its own `screens.ts`.
 */
export interface ScreenParams {
  Map:
    | {
        siteId?: string;
        areaId?: string;
        lineId?: string;
        deviceId?: string;
        groupId?: string;
        projectId?: string;
        drawAreaIn?: string;
        drawLineIn?: string;
      }
    | undefined;
  Sites: { list?: 'sites' | 'groups' | 'projects' | 'devices' } | undefined;
  Dashboards: undefined;
  Alerts: undefined;
  More: undefined;

  SiteDetail: { id: string };
  SiteEditor: { id?: string; lat?: string; lon?: string } | undefined;
  AreaEditor: { id: string };
  DeviceDetail: { id: string; channelId?: string; range?: string };
  DeviceEditor: { id?: string; siteId?: string; lat?: string; lon?: string } | undefined;
  Import: { kind?: 'sites' | 'devices' | 'areas'; siteId?: string } | undefined;
  ImportReadings: { deviceId?: string } | undefined;
  RuleEditor: { deviceId: string; id?: string };
  UnheardRules: undefined;
  Compare: { siteId?: string; groupId?: string };
  Reports: undefined;
  Export: ({ deviceId?: string } & RangeParams) | undefined;
  Members: undefined;
  Integrations: undefined;
  MapLayers: undefined;
  Settings: undefined;
  CreateOrg: undefined;
}

export type TabName = 'Map' | 'Sites' | 'Dashboards' | 'Alerts' | 'More';

export type TabParams = Record<
  `${TabName}Tab`,
  NavigatorScreenParams<{ [Name in keyof ScreenParams]: ScreenParams[Name] }> | undefined
>;
