import type { Logger } from 'pino'

export const SWEEP_INTERVAL_MS = 15 * 60_000

type Job = () => Promise<unknown>

export type Scheduler = {
  /** Repeats a job in every server process, so it must be safe to run twice at once. */
  every: (intervalMs: number, job: Job) => void
  /** `every` for housekeeping that can be a quarter of an hour late. */
  sweep: (job: Job) => void
  /** Starts the sweeps once, for a server that is never up for a whole interval. */
  start: () => void
  /** Runs every job now. */
  runAll: () => Promise<void>
  stop: () => Promise<void>
}

export function createScheduler(log: Logger): Scheduler {
  const jobs: Job[] = []
  const sweeps: Job[] = []
  const timers: NodeJS.Timeout[] = []
  const running = new Map<Job, Promise<unknown>>()

  const run = (job: Job): Promise<unknown> => {
    const done = job()
      .catch((error: unknown) => log.error({ err: error }, 'a scheduled job failed'))
      .finally(() => running.delete(job))
    running.set(job, done)
    return done
  }

  const every = (intervalMs: number, job: Job): void => {
    jobs.push(job)
    timers.push(setInterval(() => running.has(job) || run(job), intervalMs))
  }

  return {
    every,
    sweep: (job) => {
      sweeps.push(job)
      every(SWEEP_INTERVAL_MS, job)
    },
    start: () => sweeps.forEach(run),
    runAll: async () => {
      for (const job of jobs) {
        await running.get(job)
        await run(job)
      }
    },
    stop: async () => {
      for (const timer of timers) clearInterval(timer)
      await Promise.all(running.values())
    },
  }
}
