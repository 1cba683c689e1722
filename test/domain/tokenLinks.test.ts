import { parseTokenLink, phoneLink, serverAddressField, webLink } from '@/domain/accounts/links';

test.each(['https://farm.example.test', 'http://192.168.1.20:8080', 'http://[fd00::1]:8080'])(
  'a link keeps its server %s on the web and on a phone',
  (server) => {
    const link = { kind: 'invite', token: 'lwl_aB-9_z', server };
    expect([parseTokenLink(webLink(link)), parseTokenLink(phoneLink(link))]).toEqual([link, link]);
  },
);

test.each([
  '',
  'ftp://farm.example.test',
  'https://farm.example.test@other.example.test',
  'https://fаrm.example.test',
  'a farm',
])('"%s" is no server address', (server) => {
  expect(serverAddressField.safeParse(server).success).toBe(false);
  expect(parseTokenLink(phoneLink({ kind: 'magic', token: 'lwl_token', server }))).toBeUndefined();
});
