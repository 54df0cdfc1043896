const INITIAL_DELAY_MS = 1000;
const MAX_DELAY_MS = 60_000;
const MAX_RETRY_AFTER_MS = 15 * 60_000;

/** Runs a callback after a capped exponential delay with jitter. */
export class Backoff {
  /** The server asked for the current delay, so no other trigger may shorten it. */
  isThrottled = false;
  private failureCount = 0;
  private timer: ReturnType<typeof setTimeout> | undefined;

  schedule(retry: () => void, retryAfterMs = 0): void {
    const limitMs = Math.min(INITIAL_DELAY_MS * 2 ** this.failureCount++, MAX_DELAY_MS);
    const delayMs = (limitMs * (1 + Math.random())) / 2;
    clearTimeout(this.timer);
    this.isThrottled = retryAfterMs > 0;
    this.timer = setTimeout(
      () => {
        this.isThrottled = false;
        retry();
      },
      Math.max(delayMs, Math.min(retryAfterMs, MAX_RETRY_AFTER_MS)),
    );
  }

  reset(): void {
    clearTimeout(this.timer);
    this.isThrottled = false;
    this.failureCount = 0;
  }
}
