import { TaskQueue } from '../../database/taskQueue';

/** Runs one task at a time. All calls that arrive during a run share the next run. */
export class CoalescingTask {
  private readonly runs = new TaskQueue();
  private nextRun: Promise<void> | null = null;

  constructor(private readonly task: () => Promise<void>) {}

  /** Settles with a run that starts after this call. */
  run(): Promise<void> {
    this.nextRun ??= this.runs.run(() => {
      this.nextRun = null;
      return this.task();
    });
    return this.nextRun;
  }
}
