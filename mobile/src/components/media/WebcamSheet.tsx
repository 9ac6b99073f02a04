/** A phone has its own camera screen. Only the web twin draws one. */
export const WebcamSheet = () => null;
