// Lets SQLite's threads run from source, for tests and the demo.
require('tsx/cjs');
require('../api/platform/database/sqliteWorker.ts');
