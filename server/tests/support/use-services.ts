import { inject } from 'vitest';

// The helpers that open a school also serve Jest and Playwright, so they read the environment.
Object.assign(process.env, inject('services'));
