/** A repeated create returns what the first one stored, which the user may have changed since. */
export const holdsAll = (stored: Record<string, unknown>, sent: object): boolean =>
  Object.entries(sent).every(([name, value]) => (stored[name] ?? '') === (value ?? ''));
