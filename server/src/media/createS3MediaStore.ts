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
const SOCKET_TIMEOUT_MS = 5_000;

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
      socketTimeout: SOCKET_TIMEOUT_MS,
    },
  });
  return {
    async writeFile(key, content) {
      await client.send(
        new PutObjectCommand({Bucket: bucket, Key: key, Body: content}),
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
