import { call } from '@/services/api/client';
import { ApiError } from '@/services/api/errors';
import { upload } from '@/services/api/upload';
import { deleteLocalFile, localFileUri } from '@/services/localFiles';
import { defineQueueKind } from '@/services/queue/queue';
import { UnsendableError, type SendContext } from '@/services/queue/types';
import { postsApi, VIDEO_UNREADABLE, type NewPost, type Post } from '@outdoor/contract/feed';
import { mediaApi } from '@outdoor/contract/media';

import { addPost } from './cache';

/** Files are held by name: the folder that they lie in moves when the app is updated. */
export interface KeptFile {
  name: string;
  mime: string;
}

export interface OutgoingPost {
  courseId: string;
  taskId?: string;
  submittedAt: string;
  details: Omit<NewPost, 'id' | 'mediaUrl'>;
  /** Kept until the post is stored, since a compressor can write a file that does not play. */
  original: KeptFile;
  compressed?: KeptFile;
  poster?: KeptFile;
  /** Set once the upload has succeeded. */
  mediaUrl?: string;
}

export interface SentPost extends Pick<OutgoingPost, 'taskId' | 'submittedAt'> {
  post: Post;
  ownerId: string;
}

const sentHandlers: ((sent: SentPost) => Promise<unknown>)[] = [];

/** Runs after the server has stored a post and before it leaves the Outbox, at least once. */
export const onPostSent = (handler: (sent: SentPost) => Promise<unknown>): void =>
  void sentHandlers.push(handler);

const hasCode = (error: unknown, code: string): boolean =>
  error instanceof ApiError && error.code === code;

const find = async (file: KeptFile | undefined) => {
  const uri = file && (await localFileUri(file.name));
  return file && uri ? { ...file, uri } : undefined;
};

export const deleteKeptFiles = async (files: (KeptFile | undefined)[]): Promise<void> => {
  for (const file of files) {
    if (file) await deleteLocalFile(file.name);
  }
};

const uploadMedia = async (
  outgoing: OutgoingPost,
  context: SendContext<OutgoingPost>
): Promise<string> => {
  const { id, ownerId, signal, onProgress, save } = context;
  const file = (await find(outgoing.compressed)) ?? (await find(outgoing.original));
  if (!file) throw new UnsendableError('Its photo or video is no longer on this device.');
  const files = { file, poster: await find(outgoing.poster) };
  try {
    const options = { ownerId, signal, onProgress };
    const { url } = await upload(mediaApi.upload, { query: { id } }, files, options);
    await save({ ...outgoing, mediaUrl: url });
    return url;
  } catch (error) {
    if (file.name === outgoing.original.name || !hasCode(error, VIDEO_UNREADABLE)) throw error;
    await deleteLocalFile(file.name);
    return uploadMedia(outgoing, context);
  }
};

const storePost = async (
  outgoing: OutgoingPost,
  context: SendContext<OutgoingPost>
): Promise<Post> => {
  const { id, ownerId, signal } = context;
  const mediaUrl = outgoing.mediaUrl ?? (await uploadMedia(outgoing, context));
  const body = { ...outgoing.details, id, mediaUrl };
  try {
    const params = { id: outgoing.courseId };
    return await call(postsApi.create, { params, body }, { ownerId, signal });
  } catch (error) {
    // The server drops an upload that has not been used for a day.
    if (!outgoing.mediaUrl || !hasCode(error, 'media_missing')) throw error;
    return storePost({ ...outgoing, mediaUrl: undefined }, context);
  }
};

/** An item's id is also that of its upload and its post, so no retry makes a second of either. */
export const outbox = defineQueueKind<OutgoingPost>({
  name: 'post',
  lane: 'upload',
  send: async (outgoing, context) => {
    const post = await storePost(outgoing, context);
    if (!post.hidden) addPost(post);
    const { taskId, submittedAt } = outgoing;
    for (const handler of sentHandlers) {
      await handler({ post, taskId, submittedAt, ownerId: context.ownerId });
    }
  },
  release: ({ original, compressed, poster }) => deleteKeptFiles([original, compressed, poster]),
});
