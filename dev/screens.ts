import assert from 'node:assert';
import { runInNewContext } from 'node:vm';

import { buildSync } from 'esbuild';

import type * as Registry from '@/app/navigation/screens';
import type { ScreenParams, TabName } from '@/constants/screens';

/** The app's own list of screens, built without the components, which Node cannot load. */
export function registeredScreens(): { name: string; path: string; role?: string }[] {
  const { outputFiles } = buildSync({
    entryPoints: ['app/navigation/screens.ts'],
    loader: { '.tsx': 'empty' },
    bundle: true,
    globalName: 'registry',
    write: false,
    logLevel: 'error',
  });
  const { TABS, screensOf } = runInNewContext(`${outputFiles[0].text}; registry`) as typeof Registry;
  const inTab = (tab: TabName, name: string) => {
    const { path, role } = screensOf(tab)[name as keyof ScreenParams] ?? {};
    return { name, role, path: `/app/${tab.toLowerCase()}/${path}` };
  };
  const pushed = Object.keys(screensOf('More')).filter((name) => name !== 'More');
  return [...pushed.map((name) => inTab('More', name)), ...TABS.map(({ name }) => inTab(name, name))];
}

type Kind =
  | 'site'
  | 'area'
  | 'group'
  | 'project'
  | 'device'
  | 'dashboard'
  | 'graph'
  | 'report'
  | 'webhook'
  | 'source'
  | 'member'
  | 'layer';

/** By the name of each screen that takes any. */
export type ScreenParameters = Record<string, Record<string, string>>;

export function screenParameters(things: Record<Kind, { id: string }>): ScreenParameters {
  const { site, area, group, project, device, dashboard, graph, report, webhook, source, member, layer } = things;
  return {
    SiteDetail: { id: site.id },
    SiteEditor: { id: site.id },
    AreaEditor: { id: area.id },
    GroupDetail: { id: group.id },
    GroupEditor: { id: group.id },
    GroupRuleEditor: { groupId: group.id },
    ProjectDetail: { id: project.id },
    DeviceDetail: { id: device.id },
    DeviceKey: { id: device.id },
    MatchFields: { id: device.id },
    CalculationEditor: { id: device.id },
    DeviceEditor: { id: device.id },
    RuleEditor: { deviceId: device.id },
    Dashboard: { id: dashboard.id },
    DashboardEditor: { id: dashboard.id },
    WidgetEditor: { dashboardId: dashboard.id, id: '0' },
    Graph: { id: graph.id },
    GraphEditor: { id: graph.id },
    EventEditor: { deviceIds: device.id },
    Compare: { siteId: site.id },
    Report: { id: report.id },
    ReportEditor: { id: report.id },
    ExportView: { sourceType: 'graph', sourceId: graph.id },
    Webhook: { id: webhook.id },
    MqttSource: { id: source.id },
    Member: { id: member.id },
    LayerEditor: { id: layer.id },
  };
}

export function addressOf(path: string, params: Record<string, string> = {}): string {
  const query = new URLSearchParams(params);
  const filled = path.replace(/:(\w+)/g, (_, key: string) => {
    assert(key in params, `${path} needs its ${key}`);
    query.delete(key);
    return params[key];
  });
  return `${filled}?${query}`;
}
