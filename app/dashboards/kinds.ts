import { getDashboard, getGraph, listDashboards, listGraphs } from '@/domain/dashboards/calls';

export const DASHBOARD = { title: 'Dashboard', list: listDashboards, get: getDashboard };
export const SAVED_GRAPH = { title: 'Graph', list: listGraphs, get: getGraph };
