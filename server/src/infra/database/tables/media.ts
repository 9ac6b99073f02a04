export type MediaType = 'avatar' | 'photo' | 'video' | 'document' | 'stream';

/** One picture, video, document or stream, whose files lie in the storage folder named by its id. */
export interface MediaRecord {
  id: string;
  ownerId: string;
  type: MediaType;
  /** The main file in the folder. */
  fileName: string;
  width: number | null;
  height: number | null;
  durationMs: number | null;
  sizeBytes: number;
  /** The client's id for the upload, by which a repeat is recognised. */
  uploadId: string | null;
  /** Names the access rule. Null until the record is attached, when only its owner may read it. */
  rule: string | null;
  courseId: string | null;
  subjectId: string | null;
  createdAt: number;
}

/**
 * Written before a folder's first file and deleted after its last. So no file is forgotten when a
 * record goes by cascade, or when the server dies before the record is made.
 */
export interface MediaFolderRow {
  id: string;
  mediaId: string | null;
  /** A folder with no record is left alone until then, since it may still be filling. */
  keepUntil: number;
}

export interface MediaTables {
  media: MediaRecord;
  mediaFolders: MediaFolderRow;
}
