const INITIAL_DELAY_MS = 1000;
const MAX_DELAY_MS = 60_000;

/** Runs a callback after a capped exponential delay with jitter. */
export class Backoff {
  private failureCount = 0;
  private timer: ReturnType<typeof setTimeout> | undefined;

  schedule(retry: () => void): void {
    const limitMs = Math.min(INITIAL_DELAY_MS * 2 ** this.failureCount++, MAX_DELAY_MS);
    clearTimeout(this.timer);
    this.timer = setTimeout(retry, (limitMs * (1 + Math.random())) / 2);
  }

  reset(): void {
    clearTimeout(this.timer);
    this.failureCount = 0;
  }
}
