import type { Ref } from 'react';

interface CameraPreviewProps {
  ref: Ref<HTMLVideoElement>;
  /** People expect to see themselves as in a mirror. The picture that is kept is not. */
  mirrored: boolean;
  fit?: 'contain' | 'cover';
  onPlaying?: () => void;
  onEnded?: () => void;
}

/** What a browser's camera sees. It fills its parent. */
export const CameraPreview = ({
  ref,
  mirrored,
  fit = 'contain',
  onPlaying,
  onEnded,
}: CameraPreviewProps) => (
  <video
    ref={ref}
    aria-label="Camera preview"
    autoPlay
    muted
    playsInline
    onPlaying={onPlaying}
    onEnded={onEnded}
    style={{
      position: 'absolute',
      width: '100%',
      height: '100%',
      objectFit: fit,
      transform: mirrored ? 'scaleX(-1)' : undefined,
    }}
  />
);
