import {join} from 'node:path';
import {CreateBucketCommand, S3Client} from '@aws-sdk/client-s3';
import {vi} from 'vitest';
import {createTemporaryDirectory} from './createTemporaryDirectory.js';
import {PORTS} from './ports.js';
import {startProcess} from './startProcess.js';

const BUCKET = 'pahiya';
const REGION = 'ap-south-1';
const CREDENTIALS = {accessKeyId: 'faults', secretAccessKey: 'faults-secret'};

const INTERNAL_PORT_FLAGS = [
  'master.port',
  'master.port.grpc',
  'volume.port',
  'volume.port.grpc',
  'filer.port',
  'filer.port.grpc',
  's3.port.grpc',
];

/** Starts SeaweedFS on loopback with one bucket. `environment` points a server at it. */
export async function startSeaweed() {
  const directory = await createTemporaryDirectory();
  const endpoint = `http://127.0.0.1:${PORTS.s3}`;
  const credentialVariables = {
    AWS_ACCESS_KEY_ID: CREDENTIALS.accessKeyId,
    AWS_SECRET_ACCESS_KEY: CREDENTIALS.secretAccessKey,
  };
  const seaweed = startProcess(
    process.env.WEED_PATH ?? 'weed',
    [
      'server',
      `-dir=${directory}`,
      '-ip=127.0.0.1',
      '-ip.bind=127.0.0.1',
      '-master.telemetry=false',
      '-master.peers=none',
      '-master.volumeSizeLimitMB=64',
      '-volume.max=30',
      `-filer.localSocket=${join(directory, 'filer.sock')}`,
      '-s3',
      `-s3.port=${PORTS.s3}`,
      '-s3.port.iceberg=0',
      `-s3.localSocket=${join(directory, 's3.sock')}`,
      ...INTERNAL_PORT_FLAGS.map(
        (flag, index) => `-${flag}=${PORTS.seaweedInternal + index}`,
      ),
    ],
    {PATH: process.env.PATH, ...credentialVariables},
  );
  await seaweed.waitForOutput('Start Seaweed S3 API Server');

  const client = new S3Client({
    endpoint,
    region: REGION,
    credentials: CREDENTIALS,
    forcePathStyle: true,
  });
  await vi.waitFor(
    () => client.send(new CreateBucketCommand({Bucket: BUCKET})),
    {timeout: 30_000, interval: 500},
  );
  client.destroy();

  return {
    sendSignal: seaweed.sendSignal,
    environment: {
      ...credentialVariables,
      MEDIA_STORE_URL: `s3://${BUCKET}`,
      AWS_ENDPOINT_URL: endpoint,
      AWS_REGION: REGION,
      AWS_EC2_METADATA_DISABLED: 'true',
    },
  };
}
