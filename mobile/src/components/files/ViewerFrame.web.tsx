import type { ViewerFrameProps } from './ViewerFrame';

export const ViewerFrame = ({ uri, title }: ViewerFrameProps) => (
  <iframe src={uri} title={title} style={{ flex: 1, border: 0 }} />
);
