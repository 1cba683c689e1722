import { addRule } from '../support/alerts';
import { button, choose, expect, shown, signIn, test } from '../support/browser';
import { membershipPath, newAdmin, newMember } from '../support/people';
import { addDevice, addSite } from '../support/things';

const field = (page, name) => page.getByRole('textbox', { name, exact: true });

test("renaming a rule keeps a colleague's changes, and outlasts a fault of the server", async ({ page, admin }) => {
  const [device, colleague] = [await addDevice(admin), await newMember(admin, 'operator')];
  const { id } = await addRule(admin, device, { recipient_user_ids: [admin.userId] });
  await signIn(page, admin, `/app/alerts/rule/${device.id}?id=${id}`);
  await field(page, 'Rule name').fill('Dry block');
  const theirs = { threshold: 25, recipient_user_ids: [admin.userId, colleague.userId] };
  const reloaded = page.waitForResponse('**/rules?*');
  await colleague.patch(`/rules/${id}`, theirs);
  await reloaded;

  const fault = { code: 'internal', message: 'Something went wrong on the server.', details: [] };
  await page.route(`**/rules/${id}`, (route) => route.fulfill({ status: 500, json: fault }));
  await button(page, 'Save').click();
  await shown(page, 'Not saved yet: Save the rule Dry block').click();
  await expect(button(page, 'Discard')).toBeVisible();
  await page.unrouteAll();
  await button(page, 'Try again').click();
  await expect(shown(page, 'Nothing is waiting')).toBeVisible();
  expect(await admin.get(`/rules/${id}`)).toMatchObject({ name: 'Dry block', ...theirs });
});

test("an event's form follows a colleague until it is typed in", async ({ page, admin }) => {
  const { id } = await admin.post('/annotations', { scope: 'org', text: 'Pruned', start_ts: new Date() });
  await signIn(page, admin, `/app/dashboards/event?id=${id}`);
  await expect(field(page, 'What happened')).toHaveValue('Pruned');
  await admin.patch(`/annotations/${id}`, { text: 'Pruned row 1' });
  await expect(field(page, 'What happened')).toHaveValue('Pruned row 1');
  await field(page, 'What happened').fill('Pruned rows 1 to 9');
  const reloaded = page.waitForResponse(`**/annotations/${id}`);
  await admin.patch(`/annotations/${id}`, { category: 'harvest' });
  await reloaded;
  await button(page, 'Save').click();
  await expect
    .poll(() => admin.get(`/annotations/${id}`))
    .toMatchObject({ text: 'Pruned rows 1 to 9', category: 'harvest' });
});

test('a removal is pending while offline, and whoever is removed is told', async ({ page, context, admin, server }) => {
  const member = await newMember(admin, 'operator');
  await member.patch('/me', { display_name: 'Oli' });
  const host = await newAdmin(server, { name: 'Weir Trust' });
  const { invite_token: token } = await host.post('/members', { email: admin.email, role: 'operator' });
  await admin.post('/invites/accept', { token });
  await signIn(page, admin, '/app/more/members');
  await button(page, /^Oli/).click();
  await host.delete(await membershipPath(host, admin));
  await expect(shown(page, 'You are no longer a member of Weir Trust.')).toBeVisible();

  await context.setOffline(true);
  await button(page, 'Remove member').click();
  await button(page, 'Remove').click();
  await expect(shown(page, 'Removal pending: still has access')).toBeVisible();
  await context.setOffline(false);
  await expect(button(page, /^Oli/)).toBeHidden();
});

test('deleting a site names the groups that change', async ({ page, admin }) => {
  const [orchard, vineyard] = [await addSite(admin), await addSite(admin, { name: 'Hill Vineyard' })];
  for (const site of [orchard, vineyard]) await addDevice(admin, { site_id: site.id });
  const project = await admin.post('/projects', { name: 'Nuts', site_ids: [orchard.id] });
  await admin.post('/groups', { name: 'Orchard probes', filter: { site_ids: [orchard.id] } });
  await admin.post('/groups', { name: 'Nut probes', filter: { project_ids: [project.id] } });
  await signIn(page, admin, `/app/sites/site/${orchard.id}`);
  await button(page, 'Site actions').click();
  await button(page, 'Delete site').click();
  await choose(page, 'Move its devices to', 'Hill Vineyard');
  await expect(shown(page, 'they drop out of the group Nut probes')).toBeVisible();
  await expect(shown(page, 'join the group Orchard probes')).toBeVisible();
});

test('a webhook whose channel is deleted says so', async ({ page, admin }) => {
  const { id, channels } = await addDevice(admin);
  const fields = { url: 'https://hooks.example.test', secret: 'shared', channel_ids: [channels[0].id] };
  const webhook = await admin.post('/webhooks', fields);
  await signIn(page, admin, `/app/more/webhook/${webhook.id}`);
  await expect(shown(page, 'Awaiting readings')).toBeVisible();
  await admin.delete(`/devices/${id}`);
  await expect(shown(page, 'Nothing to send')).toBeVisible();
});

test('a tap outside leaves open a link that is shown once', async ({ page, admin }) => {
  await signIn(page, admin, '/app/more/invite-member');
  await field(page, 'Email').fill('adviser@example.test');
  await button(page, 'Invite').click();
  await button(page, 'Done').hover();
  await page.mouse.click(4, 4);
  await button(page, 'Done').hover();
  await expect(shown(page, /\/app\/invite#/)).toBeVisible();
});
