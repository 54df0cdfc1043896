import { z } from 'zod';

import type { StorageScope } from '../../database/storage';
import { TaskQueue } from '../../database/taskQueue';

const MAX_ATTEMPT_COUNT = 5;
const LOCKOUT_MS = 60_000;

/** `lockoutEnd` is in milliseconds since the epoch. */
const attemptsSchema = z.object({ failureCount: z.int(), lockoutEnd: z.number() });

type Attempts = z.infer<typeof attemptsSchema>;

const NO_ATTEMPTS: Attempts = { failureCount: 0, lockoutEnd: 0 };

/** One user's wrong PIN entries. They are stored in the device scope, which outlives a sign-out. */
export class PinAttempts {
  private readonly checks = new TaskQueue();

  private constructor(
    private readonly scope: StorageScope,
    private readonly key: string,
    private attempts: Attempts,
  ) {}

  static async open(deviceScope: StorageScope, uid: string): Promise<PinAttempts> {
    const key = `pinAttempts/${uid}`;
    const attempts = await deviceScope.read(key, attemptsSchema);
    return new PinAttempts(deviceScope, key, attempts ?? NO_ATTEMPTS);
  }

  getRemainingCount(): number {
    return MAX_ATTEMPT_COUNT - this.attempts.failureCount;
  }

  /** Returns 0 while entry is allowed. */
  getLockoutSeconds(): number {
    // A clock that was set back must not extend the lockout.
    const lockoutEnd = Math.min(this.attempts.lockoutEnd, Date.now() + LOCKOUT_MS);
    this.attempts = { ...this.attempts, lockoutEnd };
    return Math.max(0, Math.ceil((lockoutEnd - Date.now()) / 1000));
  }

  /**
   * Resolves to the result of `checkPin`, or to false during a lockout. The attempt is stored as a
   * failure first, so neither ending the process nor a full disk gives an uncounted guess.
   */
  runAttempt(checkPin: () => Promise<boolean>): Promise<boolean> {
    return this.checks.run(async () => {
      if (this.getLockoutSeconds() > 0) return false;
      const failureCount = this.attempts.failureCount + 1;
      await this.store(
        failureCount < MAX_ATTEMPT_COUNT
          ? { failureCount, lockoutEnd: 0 }
          : { failureCount: 0, lockoutEnd: Date.now() + LOCKOUT_MS },
      );
      const isCorrect = await checkPin();
      if (isCorrect) await this.clear();
      return isCorrect;
    });
  }

  clear(): Promise<void> {
    return this.store(NO_ATTEMPTS);
  }

  private async store(attempts: Attempts): Promise<void> {
    await this.scope.write(this.key, attempts);
    this.attempts = attempts;
  }
}
