import { getSystemErrorMap } from 'node:util';

type SystemError = NodeJS.ErrnoException & { address?: string; hostname?: string; port?: number };

const causeOf = (error: SystemError): string => {
  const { code, errno = 0, syscall, path, address, hostname, port, message } = error;
  const [, words] = getSystemErrorMap().get(errno) ?? [];
  if (syscall === 'listen') {
    return code === 'EADDRINUSE'
      ? `Port ${port} is already in use on ${address}. Stop what uses it, or set PORT.`
      : `Cannot listen on ${address}: ${words}. Check HOST and PORT.`;
  }
  if (syscall === 'getaddrinfo') return `No address is known for ${hostname}. Check that name.`;
  if (/bindings file|NODE_MODULE_VERSION/.test(message)) {
    return 'SQLite is not built for this Node. Install the package again, with its install scripts.';
  }
  if (path && words) return `${path}: ${words}.`;
  if (code === 'EISDIR') return 'That is a folder. Name a file.';
  // A host with several addresses fails with one error for each, and no message of its own.
  return error instanceof AggregateError ? explain(error.errors[0]) : message;
};

/** One line for whoever typed the command. */
export const explain = (error: unknown): string =>
  (error instanceof Error ? causeOf(error) : String(error)).replace(/\s*\n\s*/g, ' ');
