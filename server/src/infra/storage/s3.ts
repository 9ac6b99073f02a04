import { Bucket, readXml, type BucketSettings } from './bucket';
import { checkedFolder, checkedKey, isKey } from './files';
import { StorageError, type Storage, type StoredFile } from './types';

interface Page {
  Contents?: { Key: string; Size: string }[];
  NextContinuationToken?: string;
}

/** Parsing a page holds the main thread, for about 1.5 ms at this size. */
const PAGE_KEYS = 100;
const DELETES_AT_ONCE = 8;

/** Files in any S3-compatible bucket, which is never shown to clients. */
export const s3Storage = (settings: BucketSettings, patienceMs: number): Storage => {
  const bucket = new Bucket(settings, patienceMs);

  const readPage = async (query: Record<string, string>): Promise<Page> => {
    const target = new URLSearchParams({ 'list-type': '2', ...query });
    const response = await bucket.send({ method: 'GET', target });
    const { ListBucketResult: page } = await readXml<{ ListBucketResult: Page }>(response);
    if (!page) throw new StorageError('S3_BUCKET_URL is not the address of a bucket');
    return page;
  };

  async function* filesUnder(prefix: string): AsyncIterable<StoredFile> {
    let token: string | undefined;
    do {
      const page = await readPage({
        ...{ prefix, 'max-keys': `${PAGE_KEYS}` },
        ...(token && { 'continuation-token': token }),
      });
      for (const { Key: key, Size } of page.Contents ?? []) {
        if (isKey(key)) yield { key, sizeBytes: Number(Size) };
      }
      token = page.NextContinuationToken;
    } while (token);
  }

  // Some stores make a bucket of whatever a write names, and a HEAD's 404 gives no reason.
  let found: Promise<unknown> | undefined;
  const findBucket = (): Promise<unknown> =>
    (found ??= readPage({ 'max-keys': '1' }).catch((error: unknown) => {
      found = undefined;
      throw error;
    }));

  const remove = async (target: string): Promise<void> =>
    void (await bucket.send({ method: 'DELETE', target }, [404])).resume();

  return {
    put: async (key, content) => {
      await findBucket();
      (await bucket.send({ method: 'PUT', target: checkedKey(key), content })).resume();
    },

    get: async (key, range) =>
      bucket.send({
        method: 'GET',
        target: checkedKey(key),
        headers: range && { range: `bytes=${range.start}-${range.end}` },
      }),

    size: async key => {
      await findBucket();
      const response = await bucket.send({ method: 'HEAD', target: checkedKey(key) }, [404]);
      response.resume();
      return response.statusCode === 404 ? null : Number(response.headers['content-length']);
    },

    list: () => filesUnder(''),

    removeFolder: async folder => {
      const keys: string[] = [];
      for await (const { key } of filesUnder(`${checkedFolder(folder)}/`)) keys.push(key);
      for (let first = 0; first < keys.length; first += DELETES_AT_ONCE) {
        await Promise.all(keys.slice(first, first + DELETES_AT_ONCE).map(remove));
      }
    },

    // A bucket does not tell how much room it has: a full one refuses the write.
    hasRoomFor: () => findBucket().then(() => true),
  };
};
