/** Lets a later subject act on what an earlier one does, without an import in that direction. */
export class Hook<Args extends unknown[]> {
  private readonly handlers: ((...args: Args) => unknown)[] = [];

  add(handler: (...args: Args) => unknown): void {
    this.handlers.push(handler);
  }

  async run(...args: Args): Promise<void> {
    for (const handler of this.handlers) await handler(...args);
  }
}
