// A process of its own, for the native tests, whose module system is a phone's and cannot load the server.
import { factsOf, openRelease, RELEASES, storageOfRelease } from './releases';

async function serve(release: string) {
  const storage = await storageOfRelease(release);
  const env = { ...storage.env, LAPWING_MQTT_ALLOW: '127.0.0.1/32' };
  const { server, admin, stop } = await openRelease(release, { ...storage, env });
  const broker = { url: server.url.replace('http', 'mqtt'), topic: 'shed/{id}', enabled: false };
  const source = await admin.post('/mqtt-sources', { name: 'Shed', ...broker });
  const ids = { ...factsOf(release).ids, source: source.id };
  process.send({ url: server.url, now: server.now(), email: admin.email, password: admin.password, ids });
  process.once('disconnect', stop);
}

void serve(RELEASES[0]);
