import { spawn, type ChildProcess } from 'node:child_process';
import { randomUUID } from 'node:crypto';
import { once } from 'node:events';
import { mkdtemp, rm, writeFile } from 'node:fs/promises';
import { createServer, type AddressInfo } from 'node:net';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { setTimeout as sleep } from 'node:timers/promises';

import { AwsClient } from 'aws4fetch';

const KEYS = { accessKeyId: 'outings', secretAccessKey: 'only-for-tests' };
const client = new AwsClient({ ...KEYS, service: 's3', region: 'us-east-1', retries: 0 });
const PARTS = ['master', 'volume', 'filer', 's3'];
const PORTS = PARTS.flatMap(part => [`-${part}.port`, `-${part}.port.grpc`]);

export const freePorts = async (count: number) => {
  const servers = Array.from({ length: count }, () => createServer().listen(0, '127.0.0.1'));
  await Promise.all(servers.map(server => once(server, 'listening')));
  const ports = servers.map(server => (server.address() as AddressInfo).port);
  await Promise.all(servers.map(server => once(server.close(), 'close')));
  return ports;
};

const ask = async (method: string, url: string, body?: string) => {
  const reply = await client.fetch(url, { method, body, signal: AbortSignal.timeout(20_000) });
  const answer = await reply.text();
  if (!reply.ok) throw new Error(`SeaweedFS answered ${reply.status}: ${answer}`);
};

/** Makes an empty bucket in a running SeaweedFS, and returns the settings that point to it. */
export const newBucket = async (url: string) => {
  const bucketUrl = `${url}/school-${randomUUID()}`;
  await ask('PUT', bucketUrl);
  return {
    S3_BUCKET_URL: bucketUrl,
    S3_ACCESS_KEY_ID: KEYS.accessKeyId,
    S3_SECRET_ACCESS_KEY: KEYS.secretAccessKey,
  };
};

/** A real S3 server that checks signatures, on loopback. `program` is the path of `weed`. */
export const startSeaweed = async (program: string) => {
  const dir = await mkdtemp(path.join(tmpdir(), 'seaweed-'));
  const credentials = [{ accessKey: KEYS.accessKeyId, secretKey: KEYS.secretAccessKey }];
  const identities = [{ name: 'school', credentials, actions: ['Admin'] }];
  await writeFile(path.join(dir, 's3.json'), JSON.stringify({ identities }));
  // Each bucket takes volumes of its own, seven at a time unless told otherwise.
  await writeFile(path.join(dir, 'master.toml'), '[master.volume_growth]\ncopy_1 = 1\n');
  const ports = await freePorts(PORTS.length);
  const url = `http://127.0.0.1:${ports[PORTS.indexOf('-s3.port')]}`;
  const options = [
    ...['-dir=.', '-ip=127.0.0.1', '-ip.bind=127.0.0.1', '-master.telemetry=false'],
    ...[
      '-master.raftHashicorp',
      '-master.electionTimeout=300ms',
      '-master.heartbeatInterval=100ms',
    ],
    ...['-master.volumeSizeLimitMB=1024', '-volume.max=5000', '-volume.minFreeSpace=100MiB'],
    ...['-s3', '-s3.config=s3.json', '-s3.port.iceberg=0', '-s3.localSocket=s3.sock'],
    '-filer.localSocket=filer.sock',
    ...PORTS.map((flag, index) => `${flag}=${ports[index]}`),
  ];

  let child: ChildProcess;
  const kill = () => child.kill('SIGKILL');

  const start = async () => {
    child = spawn(program, ['-logtostderr', 'server', ...options], {
      cwd: dir,
      env: {},
      stdio: ['ignore', 'ignore', 'pipe'],
    });
    let log = '';
    child.stderr!.on('data', chunk => (log = (log + chunk).slice(-2000)));
    await once(child, 'spawn');
    process.once('exit', kill);
    for (const deadline = Date.now() + 50_000; ; await sleep(100)) {
      try {
        return await ask('PUT', `${(await newBucket(url)).S3_BUCKET_URL}/ready`, 'yes');
      } catch (cause) {
        if (child.exitCode === null && Date.now() < deadline) continue;
        await stop();
        throw new Error(`SeaweedFS did not start:\n${log}`, { cause });
      }
    }
  };

  /** As a crash does. `start` brings it back at the same address with its files, in about 15 s. */
  const stop = async () => {
    process.off('exit', kill);
    if (kill()) await once(child, 'exit');
  };

  await start();
  return {
    url,
    start,
    stop,
    close: async () => {
      await stop();
      // It puts these in /tmp whatever it is told, and a killed one leaves them there.
      const sockets = PARTS.map(
        part => `/tmp/seaweedfs-${part}-grpc-${ports[PORTS.indexOf(`-${part}.port.grpc`)]}.sock`
      );
      for (const left of [dir, ...sockets]) await rm(left, { recursive: true, force: true });
    },
  };
};
