import { Mutex } from 'async-mutex';

import { MINUTE_MS, SECOND_MS } from '@/constants/time';

/**
 * Wraps `task` so that runs never overlap. Calls made during a run share one following run, so
 * every caller gets the result of a run that began after its call.
 */
export function coalesceCalls<Result>(task: () => Promise<Result>): () => Promise<Result> {
  const mutex = new Mutex();
  let nextRun: Promise<Result> | null = null;
  return () =>
    (nextRun ??= mutex.runExclusive(() => {
      nextRun = null;
      return task();
    }));
}

/** Returns the promise's value, or undefined once `timeoutMs` has passed. */
export async function waitAtMost<Result>(
  promise: Promise<Result>,
  timeoutMs: number,
): Promise<Result | undefined> {
  let timer: ReturnType<typeof setTimeout> | undefined;
  const timeout = new Promise<undefined>((resolve) => {
    timer = setTimeout(() => resolve(undefined), timeoutMs);
  });
  try {
    return await Promise.race([promise, timeout]);
  } finally {
    clearTimeout(timer);
  }
}

/** 1 s after the first failure, doubling up to a minute. */
export function getRetryDelayMs(previousFailureCount: number): number {
  return Math.min(SECOND_MS * 2 ** previousFailureCount, MINUTE_MS);
}
