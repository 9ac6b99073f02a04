import { destination, pino, stdTimeFunctions, type Logger, type LoggerOptions } from 'pino';

import { SECOND } from '@outdoor/contract/time';

import { Fault } from './errors';
import type { Settings } from './settings';

const REPEAT_AFTER_MS = 10 * SECOND;
const MAX_CAUSES = 3;
const MAX_UNWRITTEN_BYTES = 1024 * 1024;

/** Each of these names a part of the program or the schema, and never a value. */
const HARMLESS_FIELDS = ['code', 'syscall', 'table', 'column', 'constraint', 'routine'];

/**
 * Libraries quote their input in messages and properties: a failing row, a signed URL, a piece of
 * a body. So only what is known to be harmless is copied.
 */
const describeError = (error: unknown, causes = 0): object => {
  if (!(error instanceof Error)) return { type: typeof error };
  const { message, stack = '', cause } = error;
  const fields = Object.entries(error).filter(
    ([name, value]) => HARMLESS_FIELDS.includes(name) && typeof value === 'string'
  );
  return {
    type: error.constructor.name,
    ...Object.fromEntries(fields),
    message: error instanceof Fault ? message : undefined,
    stack: stack.replace(message, '').match(/(?<=^ {4}at ).+:\d+:\d+\)?$/gm) ?? [],
    cause: cause && causes < MAX_CAUSES ? describeError(cause, causes + 1) : undefined,
  };
};

/** An outage fails hundreds of requests a second. A line comes again with a count of its repeats. */
const withoutFloods = (): LoggerOptions['hooks'] => {
  const lines = new Map<string, { writtenAt: number; repeats: number }>();
  return {
    logMethod(args, write, level) {
      const [first, second] = args as unknown[];
      const given = first instanceof Error ? { err: first } : first;
      const fields = (typeof given === 'object' ? given : {}) as Record<string, unknown>;
      // With no words of ours, pino would take the error's.
      const words = [first, second].find(part => typeof part === 'string') ?? 'Something failed';
      if (this.levels.labels[level] === 'debug') return write.call(this, fields, words);

      const key = [words, fields.route, fields.code].join();
      const last = lines.get(key);
      const now = performance.now();
      if (last && now - last.writtenAt < REPEAT_AFTER_MS) return void last.repeats++;
      lines.set(key, { writtenAt: now, repeats: 0 });
      write.call(this, { ...fields, repeats: last?.repeats || undefined }, words);
    },
  };
};

// A reader that has stopped reading must cost lines, and never block a help request.
const standardError = destination({ dest: 2, sync: false, maxLength: MAX_UNWRITTEN_BYTES });
// So must a full disk. At exit, pino would try for ever to write what is left.
standardError.on('error', () => (standardError.flushSync = () => undefined));

/** One JSON object a line, on standard error. */
export const createLog = ({ logLevel }: Settings): Logger =>
  pino(
    {
      level: logLevel,
      timestamp: stdTimeFunctions.isoTime,
      formatters: { level: level => ({ level }) },
      serializers: { err: describeError },
      hooks: withoutFloods(),
    },
    standardError
  );
