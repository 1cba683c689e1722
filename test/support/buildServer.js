const { execFileSync } = require('node:child_process');

/** A server run from source starts its threads from the build. */
module.exports = () => {
  execFileSync(process.execPath, ['--import', 'tsx', 'scripts/build.ts', 'server'], { stdio: 'inherit' });
};
