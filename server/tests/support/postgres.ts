import { execFile, execFileSync, spawn, spawnSync, type ChildProcess } from 'node:child_process';
import { randomUUID } from 'node:crypto';
import { once } from 'node:events';
import { existsSync, readdirSync } from 'node:fs';
import { chown, mkdtemp, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { promisify } from 'node:util';

import pg from 'pg';

import { freePorts } from './seaweed';

export type Postgres = Awaited<ReturnType<typeof startPostgres>>;

const DEBIAN_VERSIONS = '/usr/lib/postgresql';

/** The folder of PostgreSQL's server programs, if they are installed. */
export const findPostgres = (): string | undefined =>
  [
    ...(existsSync(DEBIAN_VERSIONS) ? readdirSync(DEBIAN_VERSIONS) : [])
      .reverse()
      .map(version => path.join(DEBIAN_VERSIONS, version, 'bin')),
    spawnSync('pg_config', ['--bindir'], { encoding: 'utf8' }).stdout?.trim(),
  ].find(folder => folder && existsSync(path.join(folder, 'initdb')));

/** PostgreSQL refuses to run as root. */
const serverUser = () => {
  if (process.getuid?.() !== 0) return undefined;
  const id = (flag: string) => Number(execFileSync('id', [flag, 'nobody'], { encoding: 'utf8' }));
  return { uid: id('-u'), gid: id('-g') };
};

/** One statement, on a connection of its own. */
export const queryPostgres = async (url: string, text: string) => {
  const client = new pg.Client(url);
  await client.connect();
  return (await client.query(text).finally(() => client.end())).rows;
};

/** A copy of the database at `templateUrl`, to which nobody may be connected. */
const copyDatabase = async (templateUrl: string) => {
  const name = `school_${randomUUID().slice(0, 8)}`;
  const admin = (text: string) => queryPostgres(new URL('/postgres', templateUrl).href, text);
  await admin(`create database ${name} template ${new URL(templateUrl).pathname.slice(1)}`);
  return {
    url: new URL(`/${name}`, templateUrl).href,
    drop: () => admin(`drop database ${name} with (force)`),
  };
};

/** A new, migrated database when the tests run on PostgreSQL. Undefined means SQLite. */
export const databaseForTest = async () =>
  process.env.TEST_DATABASE_TEMPLATE ? copyDatabase(process.env.TEST_DATABASE_TEMPLATE) : undefined;

/** A real PostgreSQL server in a temporary folder. `url` names an empty database. */
export const startPostgres = async ({ fsync = true } = {}) => {
  const programs = findPostgres();
  if (!programs) throw new Error('PostgreSQL is not installed.');
  const folder = await mkdtemp(path.join(tmpdir(), 'postgres-'));
  const user = serverUser();
  if (user) await chown(folder, user.uid, user.gid);
  const options = { ...user, cwd: folder, env: { LC_ALL: 'C' } };
  const setUp = ['-D', folder, '-U', 'school', '-A', 'trust', '-E', 'UTF8', '--no-sync'];
  await promisify(execFile)(path.join(programs, 'initdb'), setUp, options);

  const [port] = await freePorts(1);
  const settings = Object.entries({
    port,
    listen_addresses: '127.0.0.1',
    unix_socket_directories: '',
    max_connections: 300,
    fsync,
  }).map(([name, value]) => `--${name}=${value}`);
  let server: ChildProcess;

  const start = () =>
    new Promise<void>((resolve, reject) => {
      server = spawn(path.join(programs, 'postgres'), ['-D', folder, ...settings], {
        ...options,
        stdio: ['ignore', 'ignore', 'pipe'],
      });
      let log = '';
      server.stderr!.on('data', text => {
        log = log.slice(-2000) + text;
        if (log.includes('ready to accept connections')) resolve();
      });
      server.once('exit', () => reject(new Error(`PostgreSQL did not start:\n${log}`)));
    });

  // This signal ends it with no checkpoint, so the next start recovers as after a crash.
  const quit = () => server.kill('SIGQUIT');
  const stop = async () => {
    if (quit()) await once(server, 'exit');
  };
  process.once('exit', quit);
  await start();

  const adminUrl = `postgres://school@127.0.0.1:${port}/postgres`;
  await queryPostgres(adminUrl, 'create database school');
  return {
    url: new URL('/school', adminUrl).href,
    start,
    /** As a crash does. `start` brings it back at the same address. */
    stop,
    restart: () => stop().then(start),
    close: async () => {
      process.off('exit', quit);
      await stop();
      await rm(folder, { recursive: true, force: true });
    },
  };
};
