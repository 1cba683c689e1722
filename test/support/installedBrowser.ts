import { test as base } from './browser';
import { startInstalledServer } from './installed';

/** A browser test whose server and web app are those of the installed tarball. */
export const test = base.extend({
  server: async ({ serverOptions }, provide) => {
    const server = await startInstalledServer(serverOptions);
    await provide(server);
    await server.stop();
  },
});
