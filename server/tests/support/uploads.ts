import { existsSync, readdirSync } from 'node:fs';
import { request } from 'node:http';
import { join } from 'node:path';

const bearer = person => ({ authorization: `Bearer ${person.session.accessToken}` });

/** Sends files as multipart, by field name. `route` is a method and a path. */
export const sendFiles = async (school, person, route: string, files: Record<string, Buffer>) => {
  const [method, path] = route.split(' ');
  const body = new FormData();
  for (const [field, bytes] of Object.entries(files)) {
    body.append(field, new Blob([bytes], { type: 'image/jpeg' }), 'photo.jpg');
  }
  const reply = await fetch(school.url + path, { method, body, headers: bearer(person) });
  return { status: reply.status, body: await reply.json() };
};

/** Opens an upload of no stated length, whose file the caller writes, ends or cuts. */
export const openUpload = (school, person, route: string) => {
  const [method, path] = route.split(' ');
  const headers = { ...bearer(person), 'content-type': 'multipart/form-data; boundary=edge' };
  const upload = request(school.url + path, { method, headers });
  const status = new Promise(resolve =>
    upload.on('response', reply => resolve(reply.resume().statusCode)).on('error', resolve)
  );
  upload.write('--edge\r\nContent-Disposition: form-data; name="file"; filename="a.jpg"\r\n\r\n');
  return { upload, status, finish: () => upload.end('\r\n--edge--\r\n') };
};

/** Reads by the URL's own signature, or as `person` by its bare path. */
export const readMedia = async (school, url: string, { person = null, headers = {} } = {}) => {
  const reply = await fetch(school.url + (person ? url.split('?')[0] : url), {
    headers: { ...(person && bearer(person)), ...headers },
  });
  const bytes = Buffer.from(await reply.arrayBuffer());
  return { status: reply.status, headers: Object.fromEntries(reply.headers), bytes };
};

/** The folders of stored media, on a disk or in a bucket, and of uploads under way. */
export const foldersKept = async (school): Promise<string[]> => {
  const stored = new Set<string>();
  for await (const { key } of school.core.storage.list()) stored.add(key.split('/')[0]);
  // The mark that PostgreSQL without S3 leaves in its media folder.
  stored.delete('store');
  const scratch = join(school.dataDir, 'uploads');
  return [...stored, ...(existsSync(scratch) ? readdirSync(scratch) : [])];
};
