import PgBoss from 'pg-boss';
import type { Engine } from '../db/engine.ts';
import { inTurn } from '../db/locks.ts';
import type { Logger } from '../log.ts';
import type { Services } from '../services.ts';

/** Under the ten seconds that container runtimes allow. A job that is cut short is found again by a sweep. */
const STOP_GRACE_MS = 8000;

/** Payloads hold ids only, since finished jobs are kept for days. */
export type JobPayload = Record<string, string>;

/** One run of a job. Its retries have the same id. */
export interface Attempt {
  jobId: string;
  isRetry: boolean;
}

/** Jobs must be safe to repeat. */
export interface Job<Payload extends JobPayload = JobPayload> {
  name: string;
  /** A sweep: runs on this schedule, and once when a worker starts. */
  cron?: string;
  concurrency?: number;
  /** Only for what no sweep would find again. The wait doubles each time, and is up to twice as long at random. */
  retries?: { times: number; firstAfterSeconds: number };
  run(services: Services, payload: Payload, attempt?: Attempt): Promise<void>;
}

export interface JobQueue {
  /** A job with the same payload that is still waiting is not queued twice. Call it outside any transaction. */
  send<Payload extends JobPayload>(job: Job<Payload>, payload: Payload): Promise<void>;
  work(job: Job, services: Services): Promise<void>;
  schedule(job: Job): Promise<void>;
  stop(): Promise<void>;
}

export async function startJobQueue(engine: Engine, log: Logger): Promise<JobQueue> {
  const boss = new PgBoss({ db: engine.jobConnection, cronMonitorIntervalSeconds: 10 });
  boss.on('error', (err) => log.error({ err }, 'job queue failed'));
  // Creating a queue creates tables, and two at once deadlock.
  const changeQueues = (change: () => Promise<unknown>) => inTurn(engine, 'job queues', change);
  await changeQueues(() => boss.start());

  const declared = new Set<string>();
  const localWorkers = new Map<string, string[]>();
  const wake = (name: string) => localWorkers.get(name)?.forEach((id) => boss.notifyWorker(id));

  async function declare(name: string) {
    if (declared.has(name)) return;
    await changeQueues(() =>
      boss.createQueue(name, { name, policy: 'short', retryLimit: 0, expireInMinutes: 30 }),
    );
    declared.add(name);
  }

  async function send({ name, retries }: Job, payload: JobPayload) {
    await declare(name);
    await boss.send(name, payload, {
      singletonKey: Object.values(payload).join() || name,
      ...(retries && {
        retryLimit: retries.times,
        retryDelay: retries.firstAfterSeconds,
        retryBackoff: true,
      }),
    });
    wake(name);
  }

  return {
    send,
    async work(job, services) {
      await declare(job.name);
      const handle = async (batch: PgBoss.JobWithMetadata<JobPayload>[]) => {
        try {
          for (const { id, data, retryCount } of batch)
            await job.run(services, data, { jobId: id, isRetry: retryCount > 0 });
        } catch (err) {
          log.error({ err, job: job.name }, 'job failed');
          // The queue stores what is thrown, and an error's message may hold anything.
          throw new Error('The job failed');
        } finally {
          wake(job.name);
        }
      };
      const polling = { pollingIntervalSeconds: job.cron ? 10 : 2, includeMetadata: true } as const;
      const workers = Array.from({ length: job.concurrency ?? 1 }, () =>
        boss.work(job.name, polling, handle),
      );
      localWorkers.set(job.name, await Promise.all(workers));
    },
    async schedule(job) {
      if (!job.cron) return;
      await send(job, {});
      await boss.schedule(job.name, job.cron, {}, { singletonKey: job.name, tz: 'America/Sao_Paulo' });
    },
    stop: () => boss.stop({ graceful: true, wait: true, timeout: STOP_GRACE_MS }),
  };
}
