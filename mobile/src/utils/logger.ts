/** Pass messages and errors only: tokens and positions must never reach a device log. */
export const logger = {
  warn: (message: string, cause?: unknown): void =>
    console.warn(message, cause instanceof Error ? cause.message : ''),
};
