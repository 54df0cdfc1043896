/** Runs asynchronous tasks one at a time, in call order. A failed task does not stop the next. */
export class TaskQueue {
  private lastTask: Promise<unknown> = Promise.resolve();

  run<Result>(task: () => Promise<Result>): Promise<Result> {
    const result = this.lastTask.then(task);
    this.lastTask = result.catch(() => undefined);
    return result;
  }
}
