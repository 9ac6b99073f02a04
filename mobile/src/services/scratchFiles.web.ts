/** A browser holds a picked or made file in memory for as long as its address lives. */
export const dropScratchFile = (uri: string): void => URL.revokeObjectURL(uri);

/** Nothing outlives the page. */
export const sweepScratchFiles = (): void => undefined;
