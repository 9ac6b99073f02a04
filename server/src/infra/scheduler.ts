import type { FastifyBaseLogger } from 'fastify';

import { SECOND } from '@outdoor/contract/time';

import type { Clock } from './clock';

interface Job {
  name: string;
  work: (now: number) => Promise<unknown>;
  intervalMs: number;
  startedAt: number;
  running?: Promise<unknown>;
}

/**
 * Looks for due work. What is due is a timestamp on its own row, claimed by a conditional update,
 * so it survives a restart. Jobs run side by side: a slow one never holds up a help alert.
 */
export class Scheduler {
  private readonly jobs: Job[] = [];
  private timer?: NodeJS.Timeout;

  constructor(
    private readonly clock: Clock,
    private readonly log: FastifyBaseLogger
  ) {}

  add(name: string, work: Job['work'], intervalMs = 0): void {
    this.jobs.push({ name, work, intervalMs, startedAt: -Infinity });
  }

  start(): void {
    this.timer = setInterval(() => {
      const now = this.clock.now();
      for (const job of this.jobs) {
        if (Math.abs(now - job.startedAt) >= job.intervalMs) void this.run(job);
      }
    }, SECOND);
  }

  /** Runs every job once, in the order they were added. */
  async runAll(): Promise<void> {
    for (const job of this.jobs) {
      await job.running;
      await this.run(job);
    }
  }

  async stop(): Promise<void> {
    clearInterval(this.timer);
    await Promise.all(this.jobs.map(job => job.running));
  }

  private run(job: Job): Promise<unknown> {
    if (job.running) return job.running;
    job.startedAt = this.clock.now();
    job.running = job
      .work(job.startedAt)
      .catch((error: unknown) => this.log.error({ err: error }, `Could not ${job.name}`))
      .finally(() => {
        job.running = undefined;
      });
    return job.running;
  }
}
