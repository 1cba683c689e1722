import { replica } from '../estate/replica';
import { store } from '../index';
import { offerClosed, offerMade, type RepeatableEdit } from './slice';

/** Call it once an edit is saved or queued. It takes the place of any earlier offer. */
export function offerToOthers(deviceId: string, edit: RepeatableEdit): void {
  const { devices, sites } = replica.maps;
  const device = devices.get(deviceId);
  store.dispatch(offerClosed());
  if (!device?.template_id) return;
  const others = [...devices.values()].filter(
    ({ id, template_id, archived, site_id }) =>
      id !== deviceId && template_id === device.template_id && !archived && !sites.get(site_id)?.shared_by,
  );
  if (others.length === 0) return;
  const ids = others.map(({ id }) => id);
  const idsAtSite = others.filter(({ site_id }) => site_id === device.site_id).map(({ id }) => id);
  store.dispatch(offerMade({ edit, deviceName: device.name, siteId: device.site_id, ids, idsAtSite }));
}
