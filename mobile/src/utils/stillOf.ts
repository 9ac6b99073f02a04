/** A JPEG of what a browser's video element shows now, or null when it shows nothing. */
export const stillOf = (video: HTMLVideoElement, quality: number): Promise<Blob | null> => {
  const { videoWidth: width, videoHeight: height } = video;
  const canvas = Object.assign(document.createElement('canvas'), { width, height });
  canvas.getContext('2d')?.drawImage(video, 0, 0);
  return new Promise(resolve => canvas.toBlob(resolve, 'image/jpeg', quality));
};
