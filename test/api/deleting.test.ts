import { alertsOf } from '../support/alerts';
import { mbTiles, png, uploadLayer } from '../support/layerFiles';
import { newAdmin } from '../support/people';
import { startTestServer } from '../support/server';
import { ALLOW_LOOPBACK, startTarget } from '../support/target';
import { addDevice, addSite, shareSite, SOIL_MOISTURE } from '../support/things';

let server, admin, target;
beforeAll(async () => {
  target = await startTarget();
  server = await startTestServer({ env: ALLOW_LOOPBACK });
  admin = await newAdmin(server);
});
afterAll(async () => {
  await server.stop();
  await target.stop();
});

const addWebhook = (channels, owner = admin) =>
  owner.post('/webhooks', { url: target.url, secret: 'shared', batch_s: 0, channel_ids: channels.map(({ id }) => id) });

test("a deleted site's layers and groups go with its devices, and their alert stays open", async () => {
  const [dry, neighbour] = [await addDevice(admin), await addDevice(admin)];
  const group = await admin.post('/groups', { name: 'Orchard', filter: { site_ids: [dry.site_id] } });
  const watch = { quantity: 'soil_moisture', condition: 'below', threshold: 20, severity: 'critical' };
  await admin.post('/group-rules', { group_id: group.id, ...watch });
  const layer = (await uploadLayer(admin, mbTiles([[0, 0, 0, png(256, 256)]]))).body;
  await admin.patch(`/layers/${layer.id}`, { site_id: dry.site_id });
  await dry.report({ moisture: 12 });

  await admin.delete(`/sites/${dry.site_id}?move_devices_to=${neighbour.site_id}`);
  expect(await alertsOf(admin, dry)).toMatchObject([{ state: 'active', severity: 'critical' }]);
  expect((await admin.get(`/groups/${group.id}`)).filter).toEqual({ site_ids: [neighbour.site_id] });
  expect((await admin.get(`/rules?device_id=${neighbour.id}`)).items).toMatchObject([{ threshold: 20 }]);
  expect((await admin.get(`/layers/${layer.id}`)).site_id).toBe(neighbour.site_id);
});

test('a webhook and a dashboard follow a channel that is merged into another', async () => {
  const device = await addDevice(admin, { channels: [SOIL_MOISTURE, { key: 'vwc' }] });
  const [moisture, vwc] = device.channels;
  const webhook = await addWebhook([vwc]);
  const dashboard = await admin.post('/dashboards', {
    name: 'Soil',
    widgets: [{ type: 'line', channel_ids: [vwc.id] }],
  });
  await admin.post(`/channels/${vwc.id}/merge`, { into: moisture.id });
  await device.report({ vwc: 31.5 });
  await server.settle();
  expect(await admin.get(`/webhooks/${webhook.id}`)).toMatchObject({
    channel_ids: [moisture.id],
    lost_channel_ids: [],
  });
  expect((await admin.get(`/webhooks/${webhook.id}/deliveries`)).items).toMatchObject([
    { status: 'ok', reading_count: 1 },
  ]);
  expect((await admin.get(`/dashboards/${dashboard.id}`)).widgets).toMatchObject([{ channel_ids: [moisture.id] }]);
});

test('a webhook names its channels that are deleted or no longer shared', async () => {
  const owner = await newAdmin(server);
  const [staying, emptied, deleted] = [await addDevice(admin), await addDevice(admin), await addDevice(admin)];
  const shared = await addDevice(owner);
  const share = await shareSite(owner, shared.site_id, admin);
  const [first, ...lost] = [staying, emptied, deleted, shared].map(({ channels }) => channels[0]);
  const { id } = await addWebhook([first, ...lost]);
  await admin.delete(`/channels/${emptied.channels[0].id}`);
  await admin.delete(`/devices/${deleted.id}`);
  await owner.delete(`/shares/${share.id}`);
  expect((await admin.get(`/webhooks/${id}`)).lost_channel_ids).toEqual(lost.map((channel) => channel.id));
});

test('a dashboard can be edited from a copy that still names a deleted device', async () => {
  const [gone, staying] = [await addDevice(admin), await addDevice(admin)];
  const widgets = [gone, staying].map(({ channels }) => ({ type: 'value', channel_ids: [channels[0].id] }));
  const { id } = await admin.post('/dashboards', { name: 'Farm', widgets });
  await admin.delete(`/devices/${gone.id}`);
  const edited = await admin.patch(`/dashboards/${id}`, { widgets: widgets.toReversed() });
  expect(edited.widgets).toMatchObject([widgets[1], { channel_ids: [] }]);
});

test("a viewer's sites can be edited after one of them is deleted", async () => {
  const [gone, staying, added] = [await addSite(admin), await addSite(admin), await addSite(admin)];
  const { id } = await admin.post('/members', {
    email: 'vi@example.test',
    role: 'viewer',
    site_ids: [gone.id, staying.id],
  });
  await admin.delete(`/sites/${gone.id}`);
  const edited = await admin.patch(`/members/${id}`, { site_ids: { add: [added.id] } });
  expect(edited.site_ids).toEqual([staying.id, added.id].sort());
});
