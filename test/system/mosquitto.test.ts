import { execFile } from 'node:child_process';
import { mkdtempSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { setTimeout as sleep } from 'node:timers/promises';
import { promisify } from 'node:util';

import { range, sum } from 'es-toolkit';
import { connectAsync } from 'mqtt';

import { startMosquitto } from '@/dev/mosquitto';
import { freePort } from '@/dev/processes';
import { HOUR, MINUTE } from '@/domain/time';

import { newAdmin } from '../support/people';
import { spawnTestServer } from '../support/process';
import { rawReadings } from '../support/readings';
import { stopAfter } from '../support/stopAfter';
import { addDevice } from '../support/things';
import { eventually } from '../support/waiting';

const run = (command: string) => promisify(execFile)(command.split(' ')[0], command.split(' ').slice(1));
const ALLOWED = { LAPWING_MQTT_ALLOW: '127.0.0.1/32' };
const FIRST = Date.now() - HOUR;
const readingAt = (index: number) => ({ ts: FIRST + index * 10, value: 20 + (index % 50) });

const addProbes = (admin) => Promise.all(range(12).map((index) => addDevice(admin, { external_id: `probe${index}` })));
const shows = (admin, { id }, fields) =>
  eventually(async () => expect(await admin.get(`/mqtt-sources/${id}`)).toMatchObject(fields), MINUTE);

/** Each device publishes numbered readings at QoS 1, the next once the last is acknowledged. */
async function startPublishing(url: string, devices, pauseMs: number) {
  const acknowledged = devices.map(() => 0);
  let stopping = false;
  const publishers = devices.map(async ({ key, external_id: id }, position) => {
    const client = await connectAsync(url, {
      clientId: id,
      clean: false,
      username: id,
      password: key,
      reconnectPeriod: 100,
    });
    stopAfter({ stop: () => client.end(true) });
    client.on('error', () => {});
    for (; !stopping; acknowledged[position]++) {
      const { ts, value } = readingAt(acknowledged[position]);
      await client.publishAsync(`farm/${id}`, JSON.stringify({ values: { moisture: value }, ts }), { qos: 1 });
      await sleep(pauseMs);
    }
  });
  return {
    moreAcknowledged(count: number) {
      const wanted = sum(acknowledged) + count;
      return eventually(() => expect(sum(acknowledged)).toBeGreaterThan(wanted), MINUTE);
    },
    async stopAndVerify(admin) {
      stopping = true;
      await Promise.all(publishers);
      for (const [position, { channels }] of devices.entries()) {
        const sent = JSON.stringify(range(acknowledged[position]).map(readingAt));
        await eventually(
          async () => expect(JSON.stringify(await rawReadings(admin, channels[0].id))).toBe(sent),
          MINUTE,
        );
      }
    },
  };
}

test("after kill -9 under load, every reading that Lapwing's port acknowledged is there, once", async () => {
  const port = await freePort();
  const server = stopAfter(await spawnTestServer({ LAPWING_MQTT_PORT: String(port) }));
  const admin = await newAdmin(server);
  const traffic = await startPublishing(`mqtt://127.0.0.1:${port}`, await addProbes(admin), 0);
  for (const signal of ['SIGKILL', 'SIGTERM', 'SIGKILL'] as const) {
    await traffic.moreAcknowledged(300);
    await server.kill(signal);
    await server.start();
  }
  await traffic.stopAndVerify(admin);
}, 180_000);

test('after kill -9 under load, every reading that Mosquitto took or queued is there, once', async () => {
  const broker = stopAfter(await startMosquitto());
  const server = stopAfter(await spawnTestServer(ALLOWED));
  const admin = await newAdmin(server);
  const devices = await addProbes(admin);
  await shows(admin, await admin.post('/mqtt-sources', { url: broker.url, topic: 'farm/{id}' }), {
    state: 'connected',
  });
  const traffic = await startPublishing(broker.url, devices, 50);
  const countStored = async () => (await rawReadings(admin, devices[0].channels[0].id)).length;
  for (const signal of ['SIGKILL', 'SIGTERM'] as const) {
    const before = await countStored();
    await eventually(async () => expect(await countStored()).toBeGreaterThan(before + 10), MINUTE);
    await server.kill(signal);
    await traffic.moreAcknowledged(200);
    await server.start();
  }
  await traffic.stopAndVerify(admin);
}, 180_000);

describe('with TLS', () => {
  const folder = mkdtempSync(join(tmpdir(), 'lapwing-tls-'));
  const [cert, key, passwords] = ['cert.pem', 'key.pem', 'passwords'].map((name) => join(folder, name));
  beforeAll(async () => {
    const subject = '-subj /CN=farm -addext subjectAltName=IP:127.0.0.1';
    await run(
      `openssl req -x509 -newkey ec -pkeyopt ec_paramgen_curve:P-256 -nodes ${subject} -keyout ${key} -out ${cert}`,
    );
    await run(`mosquitto_passwd -c -b ${passwords} farm hush`);
  });
  afterAll(() => rmSync(folder, { recursive: true }));
  const valuesOf = async (admin, { channels }) => (await rawReadings(admin, channels[0].id)).map(({ value }) => value);

  test('mosquitto_pub publishes to Lapwing in each version of MQTT, and mosquitto_sub gets nothing', async () => {
    const port = String(await freePort());
    const settings = { LAPWING_MQTT_PORT: port, LAPWING_MQTT_TLS_CERT: cert, LAPWING_MQTT_TLS_KEY: key };
    const server = stopAfter(await spawnTestServer({ ...settings, LAPWING_LOG_LEVEL: 'debug' }));
    const admin = await newAdmin(server);
    const device = await addDevice(admin);
    const plain = `-h 127.0.0.1 -p ${port} -u device -P ${device.key} -q 1 -t readings`;
    for (const [index, version] of ['31', '311', '5'].entries())
      await run(`mosquitto_pub ${plain} --cafile ${cert} -V ${version} -m {"moisture":${21 + index}}`);
    await expect(run(`mosquitto_pub ${plain} -m {"moisture":50}`)).rejects.toThrow();
    expect(await valuesOf(admin, device)).toEqual([21, 22, 23]);
    expect(await run(`mosquitto_sub ${plain} --cafile ${cert}`)).toEqual({
      stdout: '',
      stderr: expect.stringMatching(/denied/),
    });
    expect(server.output()).not.toContain(device.key);
  });

  test('a source signs in, passes over what was retained, and comes back after its broker', async () => {
    const port = await freePort();
    const startBroker = async () =>
      stopAfter(await startMosquitto([`certfile ${cert}`, `keyfile ${key}`, `password_file ${passwords}`], port));
    const publish = (value) =>
      run(
        `mosquitto_pub -h 127.0.0.1 -p ${port} --cafile ${cert} -u farm -P hush -q 1 -r -t farm/dam -m {"moisture":${value}}`,
      );
    const broker = await startBroker();
    const admin = await newAdmin(stopAfter(await spawnTestServer({ ...ALLOWED, NODE_EXTRA_CA_CERTS: cert })));
    const device = await addDevice(admin, { external_id: 'dam' });
    await publish(5);
    const login = { url: `mqtts://127.0.0.1:${port}`, username: 'farm', password: 'wrong' };
    const source = await admin.post('/mqtt-sources', { ...login, topic: 'farm/{id}' });
    await shows(admin, source, { state: 'failing', problem: expect.stringMatching(/password/) });
    await admin.patch(`/mqtt-sources/${source.id}`, { password: 'hush' });
    await shows(admin, source, { state: 'connected' });
    await publish(21);
    await eventually(async () => expect(await valuesOf(admin, device)).toEqual([21]));

    await broker.stop();
    await shows(admin, source, { state: 'failing' });
    await startBroker();
    await shows(admin, source, { state: 'connected' });
    await publish(22);
    await eventually(async () => expect(await valuesOf(admin, device)).toEqual([21, 22]));
  });
});
