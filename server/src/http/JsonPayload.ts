import {gzipSync} from 'node:zlib';
import createEtag from 'etag';
import type {Request, Response} from 'express';

const MIN_GZIP_BYTES = 1024;

/**
 * Sized for bodies of a few kilobytes: zlib clears less state on each call, and a
 * cached result retains a 4 KiB chunk instead of a 16 KiB one.
 */
const GZIP_OPTIONS = {level: 1, windowBits: 13, memLevel: 5, chunkSize: 4096};

/** A serialized response. Sending it again repeats no hashing or compression. */
export class JsonPayload<Value> {
  readonly body: Buffer;
  private readonly etag: string;
  private gzipBody?: Buffer;

  constructor(value: Value) {
    this.body = Buffer.from(JSON.stringify(value));
    this.etag = createEtag(this.body, {weak: true});
  }

  send(request: Request, response: Response): void {
    response.setHeader('ETag', this.etag);
    response.vary('Accept-Encoding');
    if (request.fresh) {
      response.status(304).end();
      return;
    }
    response.setHeader('Content-Type', 'application/json; charset=utf-8');
    if (
      this.body.length < MIN_GZIP_BYTES ||
      !request.acceptsEncodings('gzip')
    ) {
      response.end(this.body);
      return;
    }
    this.gzipBody ??= gzipSync(this.body, GZIP_OPTIONS);
    response.setHeader('Content-Encoding', 'gzip');
    response.end(this.gzipBody);
  }
}
