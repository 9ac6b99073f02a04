import type { FastifyRequest } from 'fastify';

import { MEDIA_LIMITS, THUMB_FILE, type UploadedMedia } from '@outdoor/contract/media';

import { unsupportedType } from './errors';
import { isPicture, makePhoto, makeThumb, plainThumb } from './pictures';
import type { Media, MediaRecord } from './service';
import type { Upload } from './upload';
import { prepareVideo } from './video';
import type { Actor } from '../infra/actor';
import type { Db } from '../infra/database/tables';
import { HttpError, idInUse } from '../infra/errors';
import { fileContent } from '../infra/storage';

type Sender = Pick<MediaRecord, 'ownerId' | 'uploadId'>;

/** Photos and videos, uploaded ahead of the post that will use them. */
export class PostUploads {
  constructor(
    private readonly db: Db,
    private readonly media: Media
  ) {}

  async accept(actor: Actor, request: FastifyRequest, uploadId?: string): Promise<UploadedMedia> {
    const ownerId = actor.userId;
    const first = await this.media.findUpload(ownerId, uploadId);
    if (first) return this.present(first);

    await this.requireAllowance(ownerId);
    const sender = { ownerId, uploadId: uploadId ?? null };
    const maxBytes = MEDIA_LIMITS.videoBytes;
    const record = await this.media.receive(request, { maxBytes }, upload => {
      if (isPicture(upload.mime)) return this.storePhoto(sender, upload);
      if (/^(video|audio)\//.test(upload.mime ?? '')) return this.storeVideo(sender, upload);
      throw unsupportedType('This is not a photo or video that we can use. Choose another file.');
    });
    return this.present(record);
  }

  private async requireAllowance(ownerId: string): Promise<void> {
    const unused = await this.db
      .selectFrom('media')
      .select('sizeBytes')
      .where('ownerId', '=', ownerId)
      .where('rule', 'is', null)
      .execute();
    const bytes = unused.reduce((sum, { sizeBytes }) => sum + sizeBytes, 0);
    if (unused.length >= MEDIA_LIMITS.unusedUploads || bytes >= MEDIA_LIMITS.unusedBytes) {
      const message = 'You have many uploads that no post uses. Try again tomorrow.';
      throw new HttpError(429, 'too_many_uploads', message);
    }
  }

  private async storePhoto(sender: Sender, upload: Upload): Promise<MediaRecord> {
    const { photo, thumb, width, height } = await makePhoto(upload.path);
    const fileName = 'photo.jpg';
    return this.media.create(
      { ...sender, type: 'photo', fileName, width, height },
      { [fileName]: photo, [THUMB_FILE]: thumb }
    );
  }

  private async storeVideo(sender: Sender, upload: Upload): Promise<MediaRecord> {
    const { path, extension, width, height, durationMs } = await prepareVideo(upload);
    // A bad poster is no reason to lose the video.
    const poster = upload.posterPath && (await makeThumb(upload.posterPath).catch(() => undefined));
    const fileName = `video.${extension}`;
    return this.media.create(
      { ...sender, type: 'video', fileName, width, height, durationMs },
      {
        [fileName]: await fileContent(path),
        [THUMB_FILE]: poster || (await plainThumb(width, height)),
      }
    );
  }

  private present(record: MediaRecord): UploadedMedia {
    const { id, ownerId, type, fileName, width, height, durationMs } = record;
    if ((type !== 'photo' && type !== 'video') || !width || !height) throw idInUse();
    const url = this.media.url(id, fileName, ownerId);
    const thumbUrl = this.media.url(id, THUMB_FILE, ownerId);
    return { id, url, thumbUrl, type, width, height, durationMs };
  }
}
