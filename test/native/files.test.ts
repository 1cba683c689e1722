import { File } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';

import { store } from '@/store';
import { saveDownload, saveFile } from '@/store/platform/files';
import { serverChosen, signedIn } from '@/store/session/slice';

jest.mock('expo-sharing', () => ({ shareAsync: jest.fn() }));

const downloadWith = (downloadAsync) => jest.spyOn(File, 'createDownloadTask').mockReturnValue({ downloadAsync });

beforeEach(() => jest.clearAllMocks());

test("a file's address holds only what Java's URI class takes", async () => {
  await saveFile('Block [4] ^ {north} | 50% "dry"\t#2.csv', 'text/csv', 'name');
  expect(shareAsync.mock.calls[0][0]).toMatch(/\/Block%20_4_([\w.]|%20)+\.csv$/);
});

test('a download goes straight to the file that is shared, as the signed-in user', async () => {
  store.dispatch(serverChosen('https://farm.example.test'));
  store.dispatch(signedIn({ token: 'lws_token', me: { user: { id: 'mara' }, memberships: [{ org_id: 'farm' }] } }));
  const createTask = downloadWith(async () => {});
  await saveDownload('Readings.csv', 'text/csv', '/downloads/1');
  const [url, file, { headers }] = createTask.mock.calls[0];
  expect(url).toBe('https://farm.example.test/downloads/1');
  expect(headers).toEqual({ Authorization: 'Bearer lws_token', 'X-Org-Id': 'farm' });
  expect(shareAsync.mock.calls[0][0]).toBe(file.uri);
});

test.each([
  ['Unable to download a file: HTTP 404', /no longer offers/],
  ['Unable to download a file: server returned HTTP 403', /no longer offers/],
  ['timeout', /needs a connection/],
])('a download that fails with "%s" shares nothing and says why', async (reason, message) => {
  downloadWith(() => Promise.reject(new Error(reason)));
  await expect(saveDownload('Readings.csv', 'text/csv', '/downloads/1')).rejects.toThrow(message);
  expect(shareAsync).not.toHaveBeenCalled();
});
