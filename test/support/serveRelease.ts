// A process of its own, for the native tests, whose module system is a phone's and cannot load the server.
import { factsOf, openRelease, RELEASES } from './releases';

void openRelease(RELEASES[0]).then(({ server, admin: { email, password }, stop }) => {
  process.send({ url: server.url, now: server.now(), email, password, ids: factsOf(RELEASES[0]).ids });
  process.once('disconnect', stop);
});
