import { fromMetric, type Quantity } from '../measures/quantities';
import type { ChannelSpec, DeviceProfile } from './schemas';

export interface Connection {
  /** The server's public address, with no closing slash. */
  serverUrl: string;
  key: string;
  device: Pick<DeviceProfile, 'channels' | 'expected_interval_s'>;
}

/** Ordinary values in metric units, which trip no built-in rule. The rest are 0, which as a position means no fix. */
const ORDINARY: Partial<Record<Quantity, number>> = {
  soil_moisture: 30,
  soil_temperature: 15,
  air_temperature: 20,
  water_temperature: 15,
  temperature: 5,
  humidity: 60,
  air_pressure: 1013,
  dissolved_oxygen: 8,
  ph: 7,
  tank_level: 75,
  battery_level: 90,
  battery_voltage: 12.6,
};

/** A made-up count would be taken for use once the real one arrives, so a counter is left out. */
export function exampleReadings(channels: ChannelSpec[]): { slot: number; key: string; value: number }[] {
  return channels
    .filter(({ kind, calculation }) => kind !== 'counter' && !calculation)
    .map((channel) => {
      const metric = (channel.quantity && ORDINARY[channel.quantity]) ?? 0;
      return {
        slot: channel.slot,
        key: channel.key,
        value: Number((fromMetric(metric, channel) ?? metric).toFixed(2)),
      };
    });
}

function exampleValues(channels: ChannelSpec[]): [key: string, value: number | null][] {
  if (channels.length === 0) return [['value', 1]];
  const readings = exampleReadings(channels);
  return readings.length === 0
    ? channels.map(({ key }) => [key, null])
    : readings.map(({ key, value }) => [key, value]);
}

function shellText(text: string): string {
  return `'${text.replaceAll("'", `'\\''`)}'`;
}

/** A JSON string is also a Python one. */
const pythonText = (text: string): string => JSON.stringify(text);

/** And a C++ one, once no `??` can start a trigraph. */
const cppText = (text: string): string => JSON.stringify(text).replaceAll('?', '\\?');

function curl({ serverUrl, key, device }: Connection): string {
  const body = JSON.stringify({ values: Object.fromEntries(exampleValues(device.channels)) });
  return `curl ${shellText(`${serverUrl}/ingest`)} \\
  -H ${shellText(`Authorization: Bearer ${key}`)} \\
  -H 'Content-Type: application/json' \\
  -d ${shellText(body)}`;
}

function python({ serverUrl, key, device }: Connection): string {
  const values = exampleValues(device.channels).map(
    ([name, value]) => `        ${pythonText(name)}: ${value ?? 'None'},`,
  );
  return `import json, time, urllib.error, urllib.request

URL = ${pythonText(`${serverUrl}/ingest`)}
KEY = ${pythonText(key)}

def measure():
    # Replace these examples with what you measure.
    return {
${values.join('\n')}
    }

while True:
    body = json.dumps({"values": measure()}).encode()
    request = urllib.request.Request(URL, body, {
        "Authorization": "Bearer " + KEY,
        "Content-Type": "application/json",
    })
    try:
        with urllib.request.urlopen(request, timeout=30) as reply:
            print(reply.read().decode(), flush=True)
    except urllib.error.HTTPError as refusal:
        print(refusal.code, refusal.read().decode(), flush=True)
    except OSError as error:
        print("Not sent:", error, flush=True)
    time.sleep(${device.expected_interval_s})`;
}

const ROOT_CERTIFICATE = `
// The root certificate of your server's authority, as PEM.
const char *ROOT_CA = R"(-----BEGIN CERTIFICATE-----
PASTE IT HERE
-----END CERTIFICATE-----
)";
`;

function esp32({ serverUrl, key, device }: Connection): string {
  const overTls = serverUrl.startsWith('https:');
  const values = exampleValues(device.channels).map(([name, value], index) => {
    const field = cppText(`${index > 0 ? ',' : ''}${JSON.stringify(name)}:`);
    return `  body += ${field} + number(${value ?? 'NAN'});`;
  });
  return `#include <WiFi.h>
#include <HTTPClient.h>

const char *WIFI_NAME = "your network";
const char *WIFI_PASSWORD = "your password";
const char *INGEST_URL = ${cppText(`${serverUrl}/ingest`)};
const char *DEVICE_KEY = ${cppText(key)};
${overTls ? ROOT_CERTIFICATE : ''}
// A failed sensor gives NaN, which JSON cannot hold.
String number(double value) {
  return isfinite(value) ? String(value, 6) : String("null");
}

void setup() {
  Serial.begin(115200);
  WiFi.begin(WIFI_NAME, WIFI_PASSWORD);
}

void loop() {
  while (WiFi.status() != WL_CONNECTED) delay(500);

  // Replace these examples with what you measure.
  String body = "{\\"values\\":{";
${values.join('\n')}
  body += "}}";

  HTTPClient http;
  http.begin(INGEST_URL${overTls ? ', ROOT_CA' : ''});
  http.addHeader("Authorization", String("Bearer ") + DEVICE_KEY);
  http.addHeader("Content-Type", "application/json");
  int status = http.POST(body);
  Serial.println(status > 0 ? http.getString() : http.errorToString(status));
  http.end();
  delay(${device.expected_interval_s}UL * 1000);
}`;
}

/** Programs that send a device's channels as they are, with its key and the server's address filled in. */
export const SNIPPETS = { curl, ESP32: esp32, Python: python };
export type SnippetName = keyof typeof SNIPPETS;
