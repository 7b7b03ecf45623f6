import { execFile } from 'node:child_process';
import { chmodSync, mkdtempSync, readdirSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { promisify } from 'node:util';

const DEBIAN_VERSIONS = '/usr/lib/postgresql';
const run = promisify(execFile);

/** A throwaway PostgreSQL, running on a private Unix socket. */
export async function startPostgres() {
  const bin = join(DEBIAN_VERSIONS, String(Math.max(...readdirSync(DEBIAN_VERSIONS))), 'bin');
  const folder = mkdtempSync(join(tmpdir(), 'weekly-timetable-'));
  const data = join(folder, 'data');
  // PostgreSQL refuses to run as root.
  const asOwner = process.getuid() === 0 ? ['runuser', '-u', 'postgres', '--'] : [];
  if (asOwner.length) await run('chown', ['postgres', folder]);

  function tool(name, options, limits = []) {
    const [command, ...rest] = [...asOwner, ...limits, join(bin, name), '-D', data, ...options];
    return run(command, rest, { cwd: folder });
  }
  const settings = `-c listen_addresses= -c max_connections=300 -k ${folder}`;
  const start = (limits) => tool('pg_ctl', ['start', '--log=log', '-o', settings], limits);
  const stop = (mode = 'fast') => tool('pg_ctl', ['stop', `--mode=${mode}`]);
  function setFolderModes(mode) {
    for (const name of readdirSync(join(data, 'base'))) chmodSync(join(data, 'base', name), mode);
  }

  const options = '--auth=trust --username=postgres --encoding=UTF8 --locale=C --wal-segsize=1 -N';
  await tool('initdb', options.split(' '));
  await start();
  return {
    url: `postgres://postgres@localhost/postgres?host=${folder}`,
    start,
    stop,
    /**
     * Filling a real disk takes the right to mount one. Here, likewise, pages can be rewritten, but
     * no file can be made, and none grows past a megabyte.
     */
    async fillDisk() {
      await stop();
      await start(['prlimit', `--fsize=${2 ** 20}`]);
      setFolderModes(0o500);
    },
    async freeDisk() {
      setFolderModes(0o700);
      await stop();
      await start();
    },
    async remove() {
      setFolderModes(0o700);
      await stop('immediate').finally(() => rmSync(folder, { recursive: true }));
    },
  };
}
