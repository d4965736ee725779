import type {Readable} from 'node:stream';
import {
  DeleteObjectCommand,
  GetObjectCommand,
  NoSuchKey,
  PutObjectCommand,
  S3Client,
} from '@aws-sdk/client-s3';
import type {MediaStore} from './MediaStore.js';

const CONNECTION_TIMEOUT_MS = 3_000;

/** Ends at the response headers. An idle timeout would abort a slow phone's download. */
const REQUEST_TIMEOUT_MS = 4_000;
const WRITE_TIMEOUT_MS = 10_000;

/** A download holds its socket until the phone has read it, so a cap would block others. */
const AGENT_OPTIONS = {maxSockets: Infinity};

/** Credentials, region and endpoint come from the SDK's standard `AWS_*` variables. */
export function createS3MediaStore(bucket: string): MediaStore {
  const client = new S3Client({
    region: process.env.AWS_REGION ?? 'ap-south-1',
    forcePathStyle: process.env.AWS_ENDPOINT_URL !== undefined,
    // Not every S3-compatible store accepts the SDK's optional checksums.
    requestChecksumCalculation: 'WHEN_REQUIRED',
    responseChecksumValidation: 'WHEN_REQUIRED',
    maxAttempts: 2,
    requestHandler: {
      connectionTimeout: CONNECTION_TIMEOUT_MS,
      requestTimeout: REQUEST_TIMEOUT_MS,
      throwOnRequestTimeout: true,
      httpAgent: AGENT_OPTIONS,
      httpsAgent: AGENT_OPTIONS,
    },
  });
  return {
    async writeFile(key, content) {
      await client.send(
        new PutObjectCommand({Bucket: bucket, Key: key, Body: content}),
        {requestTimeout: WRITE_TIMEOUT_MS},
      );
    },
    async readFile(key) {
      try {
        const object = await client.send(
          new GetObjectCommand({Bucket: bucket, Key: key}),
        );
        return {
          body: object.Body as Readable,
          sizeBytes: Number(object.ContentLength),
        };
      } catch (error) {
        if (error instanceof NoSuchKey) {
          return null;
        }
        throw error;
      }
    },
    async deleteFile(key) {
      await client.send(new DeleteObjectCommand({Bucket: bucket, Key: key}));
    },
  };
}
