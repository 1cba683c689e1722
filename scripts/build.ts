import { createHash } from 'node:crypto';
import { existsSync, mkdirSync, readdirSync, readFileSync, rmSync, statSync, writeFileSync } from 'node:fs';
import { join } from 'node:path';

import { build } from 'esbuild';

import { dependencies } from '../package.json';
import { buildIcons, ICONS_FILE } from './buildIcons';
import { buildMap, MAP_FOLDER } from './buildMap';
import { buildWeb, WEB_FOLDER } from './buildWeb';
import { expoExport } from './expoExport';

interface Step {
  title: string;
  inputs: string[];
  output: string;
  run(): Promise<unknown>;
}

const APP_INPUTS = [
  'app',
  'components',
  'hooks',
  'constants',
  'assets',
  'store',
  'domain',
  'map',
  'adapters',
  'index.ts',
  'app.config.js',
  'babel.config.js',
  'metro.config.js',
];

/** Loaded as hundreds of small files, these would take more of the server's memory. */
const BUNDLED = ['d3-scale', 'es-toolkit', 'image-size', 'kysely', 'lru-cache', 'zod'];
/** The server is built as CommonJS, and that build of these runs only in browsers. */
const ES_MODULES = ['shpjs'];

const STEPS: Record<string, Step> = {
  server: {
    title: 'the server',
    inputs: ['api', 'bin', 'domain', 'adapters', 'constants'],
    output: 'dist/server',
    run: () =>
      build({
        // A thread's script is a file of its own beside the server.
        entryPoints: ['bin/lapwing.ts', 'bin/*Worker.ts', 'api/**/*Worker.ts'],
        entryNames: '[name]',
        outdir: 'dist/server',
        bundle: true,
        external: Object.keys(dependencies).filter((name) => ![...BUNDLED, ...ES_MODULES].includes(name)),
        platform: 'node',
        target: 'node20',
        // A process keeps its source in memory, at twice the size if a regular expression has a character beyond
        // Latin-1 unescaped. Names stay, for stack traces.
        minifyWhitespace: true,
        minifySyntax: true,
        lineLimit: 200,
        supported: { 'dynamic-import': false },
      }),
  },
  map: { title: 'the map', inputs: ['map', 'domain', 'constants'], output: MAP_FOLDER, run: buildMap },
  icons: { title: "the web app's icons", inputs: ['constants/icons.ts'], output: ICONS_FILE, run: buildIcons },
  web: { title: 'the web app', inputs: [...APP_INPUTS, 'public'], output: WEB_FOLDER, run: buildWeb },
  phones: {
    title: 'the iOS and Android bundles',
    inputs: APP_INPUTS,
    output: 'dist/phones',
    run: async () => expoExport('dist/phones', ['--platform', 'ios', '--platform', 'android', '--no-bytecode']),
  },
};

function fingerprint(inputs: string[]): string {
  const hash = createHash('sha256');
  const add = (path: string): void => {
    if (statSync(path).isDirectory())
      readdirSync(path)
        .sort()
        .forEach((name) => add(join(path, name)));
    else hash.update(path).update(readFileSync(path));
  };
  [...inputs, 'scripts', 'package.json', 'package-lock.json'].filter(existsSync).forEach(add);
  return hash.digest('hex');
}

async function buildWhatIsOutOfDate(names: string[]): Promise<void> {
  mkdirSync('.cache', { recursive: true });
  for (const name of names) {
    const { title, inputs, output, run } = STEPS[name];
    const record = join('.cache', `${name}.built`);
    const wanted = fingerprint(inputs);
    if (existsSync(output) && existsSync(record) && readFileSync(record, 'utf8') === wanted) continue;
    // Progress goes to stderr, because `npm pack` prints its result on stdout.
    console.error(`Building ${title}...`);
    for (const path of [record, output]) rmSync(path, { recursive: true, force: true });
    await run();
    writeFileSync(record, wanted);
  }
}

// npm runs `prepare` when it packs or installs from git, which need the build, but also after `npm ci`, which does not.
if (process.env.npm_command !== 'ci') {
  void buildWhatIsOutOfDate(process.argv.length > 2 ? process.argv.slice(2) : ['server', 'map', 'icons', 'web']);
}
