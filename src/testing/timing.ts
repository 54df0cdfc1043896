/** Installs fake timers for each test of the file, and drops the timers that a test leaves. */
export function installFakeClock(now = new Date(2027, 0, 10, 12)) {
  beforeEach(() => jest.useFakeTimers({ now }));
  afterEach(() => {
    jest.clearAllTimers();
    jest.restoreAllMocks();
  });
}

export function createDeferred<Value>() {
  let resolve: (value: Value) => void;
  const promise = new Promise<Value>((resolvePromise) => (resolve = resolvePromise));
  return { promise, resolve };
}
