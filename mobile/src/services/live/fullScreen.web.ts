/** The whole page goes full screen, and not the video, so that a help alarm still shows. */
export const enterFullScreen = (onLeave: () => void): (() => void) => {
  const follow = (): void => void (document.fullscreenElement ?? onLeave());
  document.addEventListener('fullscreenchange', follow);
  // Where the browser refuses, the picture still fills the page.
  if (document.fullscreenEnabled)
    document.documentElement.requestFullscreen().catch(() => undefined);
  return () => {
    document.removeEventListener('fullscreenchange', follow);
    if (document.fullscreenElement) void document.exitFullscreen();
  };
};
