// cli.js [part of a path …] runs core's tests and the app's *.hermes.js on Hermes.
import { readdirSync } from 'node:fs';
import { join, sep } from 'node:path';
import { ROOT } from '../freshness.js';
import { hasHermes, runEachOnHermes } from './index.js';

if (!hasHermes) {
  console.log(`Skipped: Hermes is not published for ${process.platform} on ${process.arch}.`);
  process.exit();
}

const parts = process.argv.slice(2);
const find = (folder, ending) =>
  readdirSync(join(ROOT, folder), { recursive: true })
    .map((file) => `${folder}/${file.replaceAll(sep, '/')}`)
    .filter((file) => file.endsWith(ending) && !file.includes('node_modules'))
    .filter((file) => !parts.length || parts.some((part) => file.includes(part)))
    .sort();

const appTests = find('app', '.hermes.js');
const runs = { ios: [...find('core', '.test.js'), ...appTests], android: appTests };
const totals = { passed: 0, skipped: 0, failed: 0 };

for (const [platform, files] of Object.entries(runs)) {
  for (const { file, ok, output } of await runEachOnHermes(files, { platform })) {
    // The last line holds the counts. A file that stops before it has failed.
    const [, report = output, counts] = /^(.*)^(\{"passed".*\})\n$/ms.exec(output) ?? [];
    const outcome = ok && counts ? JSON.parse(counts) : { failed: 1 };
    for (const key of Object.keys(outcome)) totals[key] += outcome[key];
    const label = appTests.includes(file) ? `${file} (${platform})` : file;
    process.stdout.write(`${outcome.failed ? '✖' : '✔'} ${label}\n${report}`);
  }
}

console.log(
  `On Hermes: ${totals.passed} passed, ${totals.skipped} skipped, ${totals.failed} failed`,
);
process.exitCode = totals.failed || !(totals.passed + totals.skipped) ? 1 : 0;
