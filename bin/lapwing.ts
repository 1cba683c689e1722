#!/usr/bin/env node
import { existsSync } from 'node:fs';

import { startThread } from '@/api/platform/threads';

/**
 * Left to itself, Node sizes its heap by the machine's memory, and the server then holds twice what it needs. Only a
 * thread's heap can be sized from within a program, so the command runs on one.
 */
const HEAP = { maxYoungGenerationSizeMb: 12, maxOldGenerationSizeMb: 2000 };

if (existsSync('.env')) process.loadEnvFile();
const command = startThread('commandWorker', { argv: process.argv.slice(2), resourceLimits: HEAP });
command.on('exit', (code) => {
  process.exitCode = code;
});
// Signals reach only the main thread. A command that must stop in good order asks to be told of them.
command.once('message', (signals: NodeJS.Signals[]) => {
  for (const signal of signals) process.on(signal, () => command.postMessage(signal));
});
