#!/usr/bin/env node
import { readFileSync } from 'node:fs';
import { parseArgs } from 'node:util';
import { SETTING_HELP, readSettings } from './settings.js';

const HELP = `Usage: weekly-timetable [--help] [--version] [--demo]

Serves the Weekly Timetable Planner and its API. With --demo, test purchases work on this machine.
Settings come from the environment:

${Object.entries(SETTING_HELP)
  .map(([name, help]) => `  ${name.padEnd(21)}${help}`)
  .join('\n')}`;

const OPTIONS = {
  help: { type: 'boolean', short: 'h' },
  demo: { type: 'boolean' },
  version: { type: 'boolean', short: 'v' },
};

const LISTEN_PROBLEMS = {
  EADDRINUSE: 'That port is in use. Choose another with PORT.',
  EADDRNOTAVAIL: 'HOST is not an address of this machine.',
  ENOTFOUND: 'HOST is not a name that this machine knows.',
};

// From version 12, npm builds SQLite only for a project that has approved its install script.
const SQLITE_NOT_BUILT = `SQLite has not been built. In the folder where you installed this, run:
  npm approve-scripts better-sqlite3 && npm rebuild better-sqlite3`;

async function serve(settings) {
  // Loaded here so that --help and a bad setting answer at once.
  const { createServer, listen } = await import('./createServer.js');
  const server = await createServer(settings);
  const address = await listen(server);
  for (const signal of ['SIGINT', 'SIGTERM']) process.on(signal, () => server.close());

  console.log(`Weekly Timetable Planner is running at ${address}`);
  console.log(`Data: ${settings.databaseUrl ? 'PostgreSQL' : settings.databaseFile}`);
  if (settings.photoReader === 'sample') {
    console.log('PHOTO_READER=sample: photos are not read, and every one gives the same rows.');
  }
}

try {
  const { values } = parseArgs({ options: OPTIONS });
  if (values.help) console.log(HELP);
  else if (values.version) {
    console.log(JSON.parse(readFileSync(new URL('../package.json', import.meta.url))).version);
  } else await serve(readSettings(process.env, { isDemo: values.demo }));
} catch (error) {
  const advice = LISTEN_PROBLEMS[error.code];
  const problem = /bindings file/.test(error.message) ? SQLITE_NOT_BUILT : error.message;
  console.error(`weekly-timetable: ${problem}${advice ? `\n${advice}` : ''}`);
  process.exit(1);
}
