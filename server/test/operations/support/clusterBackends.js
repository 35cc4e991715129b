/** Redis and SeaweedFS from PATH. Every listener is on a free loopback port. */
import { once } from 'node:events';
import fs from 'node:fs/promises';
import net from 'node:net';
import os from 'node:os';
import path from 'node:path';
import { AwsClient } from 'aws4fetch';
import { createBucketPhotoStore } from '../../../src/adapters/bucketPhotoStore.js';
import { spawnProcess } from './childProcess.js';
import { waitUntil } from './waitUntil.js';

const LOOPBACK = '127.0.0.1';
const BUCKET = 'photos';
const ACCESS_KEY = 'test-access-key';
const SECRET_KEY = 'test-secret-key';
const READINESS_WRITE_COUNT = 20;
const WEED_PORT_FLAGS = ['s3', 'master', 'volume', 'filer'].flatMap(role => [
  `-${role}.port`,
  `-${role}.port.grpc`,
]);

const findFreePorts = async count => {
  const listeners = Array.from({ length: count }, () =>
    net.createServer().listen(0, LOOPBACK),
  );
  await Promise.all(listeners.map(listener => once(listener, 'listening')));
  const ports = listeners.map(listener => listener.address().port);
  await Promise.all(listeners.map(listener => once(listener.close(), 'close')));
  return ports;
};

export const startRedis = async () => {
  const [port] = await findFreePorts(1);
  const redis = await spawnProcess(
    'redis-server',
    [
      '--bind',
      LOOPBACK,
      '--port',
      port,
      '--save',
      '',
      '--dbfilename',
      `amikina-${port}.rdb`,
    ],
    { cwd: os.tmpdir() },
  );
  await waitUntil('Redis accepts connections', () => {
    redis.assertRunning();
    return redis.readOutput().includes('Ready to accept connections');
  });
  return { url: `redis://${LOOPBACK}:${port}`, close: () => redis.stop() };
};

const spawnWeed = async (directory, ports) => {
  const identity = {
    name: 'test',
    credentials: [{ accessKey: ACCESS_KEY, secretKey: SECRET_KEY }],
    actions: ['Admin', 'Read', 'Write', 'List'],
  };
  await fs.writeFile(
    path.join(directory, 's3.json'),
    JSON.stringify({ identities: [identity] }),
  );
  return spawnProcess(
    'weed',
    [
      '-logtostderr',
      'server',
      `-dir=${directory}`,
      `-ip=${LOOPBACK}`,
      `-ip.bind=${LOOPBACK}`,
      '-master.telemetry=false',
      '-master.peers=none',
      '-master.volumeSizeLimitMB=16',
      '-volume.max=32',
      '-volume.minFreeSpace=32MiB',
      '-filer.localSocket=filer.sock',
      '-s3',
      '-s3.config=s3.json',
      '-s3.localSocket=s3.sock',
      '-s3.port.iceberg=0',
      ...WEED_PORT_FLAGS.map((flag, index) => `${flag}=${ports[index]}`),
    ],
    { cwd: directory },
  );
};

/** Starts an S3-compatible server with one empty, private bucket. */
export const startBucket = async () => {
  const directory = await fs.mkdtemp(path.join(os.tmpdir(), 'amikina-s3-'));
  const ports = await findFreePorts(WEED_PORT_FLAGS.length);
  const weed = await spawnWeed(directory, ports);
  const url = `http://${LOOPBACK}:${ports[0]}`;
  const client = new AwsClient({
    service: 's3',
    accessKeyId: ACCESS_KEY,
    secretAccessKey: SECRET_KEY,
    retries: 0,
  });

  const settings = {
    S3_BUCKET: BUCKET,
    S3_ACCESS_KEY_ID: ACCESS_KEY,
    S3_SECRET_ACCESS_KEY: SECRET_KEY,
  };
  const photoStore = createBucketPhotoStore({
    ...settings,
    S3_ENDPOINT: url,
    S3_REGION: 'us-east-1',
  });

  const waitForSuccess = (description, sendRequest) =>
    waitUntil(`SeaweedFS ${description}`, () => {
      weed.assertRunning();
      return sendRequest().catch(() => false);
    });
  await waitForSuccess(
    'creates the bucket',
    async () => (await client.fetch(`${url}/${BUCKET}`, { method: 'PUT' })).ok,
  );
  // A new SeaweedFS can accept one write, then stall for 15 seconds while it adds volumes.
  await waitForSuccess('accepts consecutive writes', async () => {
    for (let index = 0; index < READINESS_WRITE_COUNT; index += 1) {
      await photoStore.writeFile('ready', Buffer.from('ready'));
      await photoStore.deleteFile('ready');
    }
    return true;
  });

  return {
    url,
    settings,

    async countFiles(photoId) {
      const response = await client.fetch(`${url}/${BUCKET}?list-type=2`);
      const keys = (await response.text()).match(/<Key>.*?<\/Key>/g) ?? [];
      return keys.filter(key => key.includes(photoId)).length;
    },

    async close() {
      await weed.stop();
      await fs.rm(directory, { recursive: true });
    },
  };
};
