#!/usr/bin/env node
import { explain } from './explain';
import { program } from './program';

// What is stored about children is for the server's own user alone.
process.umask(0o077);

try {
  await program.parseAsync();
} catch (error) {
  console.error(explain(error));
  process.exit(1);
}
