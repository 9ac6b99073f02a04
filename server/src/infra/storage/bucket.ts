import http, { type IncomingMessage } from 'node:http';
import https from 'node:https';
import { text } from 'node:stream/consumers';
import { pipeline } from 'node:stream/promises';
import { setTimeout as sleep } from 'node:timers/promises';

import { AwsV4Signer } from 'aws4fetch';
import { XMLParser } from 'fast-xml-parser';

import { MINUTE } from '@outdoor/contract/time';

import { chunksOf, sizeOf } from './files';
import { StorageError, type Content } from './types';

export interface BucketSettings {
  bucketUrl: string;
  accessKeyId: string;
  secretAccessKey: string;
  region: string;
}

interface BucketRequest {
  method: 'GET' | 'HEAD' | 'PUT' | 'DELETE';
  /** A key, or a query about the bucket itself. */
  target: string | URLSearchParams;
  headers?: Record<string, string>;
  content?: Content;
}

const RETRY_DELAYS_MS = [100, 400];
/** A download also falls silent while the player that asked for it is paused. */
const DOWNLOAD_PATIENCE_MS = 2 * MINUTE;

const WRONG_SETTING: Record<string, string> = {
  InvalidAccessKeyId: 'S3_ACCESS_KEY_ID is not known to the media store',
  SignatureDoesNotMatch: 'S3_SECRET_ACCESS_KEY does not belong to S3_ACCESS_KEY_ID',
  AccessDenied: 'S3_ACCESS_KEY_ID may not list, read, write and delete in this bucket',
  NoSuchBucket: 'S3_BUCKET_URL names a bucket that does not exist',
  AuthorizationHeaderMalformed: 'S3_REGION is not the region of this bucket',
  PermanentRedirect: 'S3_BUCKET_URL is not the address of the region that holds this bucket',
  RequestTimeTooSkewed: "This machine's clock is too far from the media store's",
};

const xml = new XMLParser({ parseTagValue: false, isArray: name => name === 'Contents' });

/** Empty when the body is not XML, as from a proxy in front of the store. */
export const readXml = async <Shape>(response: IncomingMessage): Promise<Partial<Shape>> => {
  const body = await text(response);
  return body.trimStart().startsWith('<') ? (xml.parse(body) as Partial<Shape>) : {};
};

/** Only the error's code is repeated: its text can quote the signed request. */
const refusal = async (response: IncomingMessage): Promise<StorageError> => {
  const body = await readXml<{ Error: { Code?: string } }>(response).catch(() => undefined);
  const code = /^\w+$/.exec(body?.Error?.Code ?? '')?.[0] ?? '';
  if (code === 'NoSuchKey') return new StorageError('There is no such file', 'ENOENT');
  if (response.statusCode === 507 || /Quota|StorageFull/.test(code)) {
    return new StorageError('The media store is full', 'ENOSPC');
  }
  const answer = `The media store answered ${response.statusCode} ${code}`.trimEnd();
  return new StorageError(WRONG_SETTING[code] ?? answer);
};

/** Signed requests to one bucket. They go by `node:http`, which streams both ways at little cost. */
export class Bucket {
  private readonly base: string;
  private readonly transport: typeof http | typeof https;
  private readonly agent: http.Agent;
  private readonly signingKeys = new Map<string, ArrayBuffer>();

  constructor(
    private readonly settings: BucketSettings,
    private readonly patienceMs: number
  ) {
    this.base = new URL(settings.bucketUrl).href.replace(/\/+$/, '');
    this.transport = this.base.startsWith('https:') ? https : http;
    this.agent = new this.transport.Agent({ keepAlive: true });
  }

  /**
   * Resolves to a success or to a status in `allowed`, whose body the caller must read. What fails
   * quickly is tried again; a store that stays silent is not, since callers have waited long enough.
   */
  async send(request: BucketRequest, allowed: number[] = []): Promise<IncomingMessage> {
    for (let attempt = 0; ; attempt++) {
      const delayMs = RETRY_DELAYS_MS[attempt];
      const response = await this.attempt(request).catch((error: NodeJS.ErrnoException) => {
        if (error instanceof StorageError) throw error;
        if (delayMs) return undefined;
        throw new StorageError(
          `The media store at S3_BUCKET_URL cannot be reached (${error.code})`
        );
      });
      if (response) {
        const status = response.statusCode ?? 0;
        if (status < 300 || allowed.includes(status)) return response;
        const error = await refusal(response);
        if (!delayMs || error.code || (status < 500 && status !== 429)) throw error;
      }
      await sleep(delayMs);
    }
  }

  private async attempt(request: BucketRequest): Promise<IncomingMessage> {
    const { method, target, content } = request;
    const { accessKeyId, secretAccessKey, region } = this.settings;
    const isFile = typeof target === 'string';
    const { url, headers } = await new AwsV4Signer({
      ...{ accessKeyId, secretAccessKey, region, service: 's3', cache: this.signingKeys },
      ...{ method, url: isFile ? `${this.base}/${target}` : `${this.base}?${target}` },
      headers: { ...request.headers, ...(content && { 'content-length': `${sizeOf(content)}` }) },
    }).sign();

    return new Promise((resolve, reject) => {
      const outgoing = this.transport.request(url, {
        ...{ method, headers: Object.fromEntries(headers) },
        ...{ agent: this.agent, timeout: this.patienceMs },
      });
      outgoing.on('error', reject);
      outgoing.on('timeout', () =>
        outgoing.destroy(new StorageError('The media store at S3_BUCKET_URL does not answer'))
      );
      outgoing.on('response', response => {
        const isDownload = isFile && method === 'GET' && Number(response.statusCode) < 300;
        if (isDownload) outgoing.setTimeout(DOWNLOAD_PATIENCE_MS);
        // A store may refuse an upload without waiting for the rest of it.
        response.once('end', () => outgoing.writableEnded || outgoing.destroy());
        resolve(response);
      });
      if (content) pipeline(chunksOf(content), outgoing).catch(reject);
      else outgoing.end();
    });
  }
}
