/**
 * Caches the last result for each first argument, for as long as that object is alive.
 * The result is reused while the other arguments are identical too.
 */
export function memoizeByReference<Key extends object, Rest extends unknown[], Result>(
  compute: (key: Key, ...rest: Rest) => Result,
): (key: Key, ...rest: Rest) => Result {
  const cache = new WeakMap<Key, { rest: Rest; result: Result }>();
  return (key, ...rest) => {
    const cached = cache.get(key);
    if (
      cached?.rest.length === rest.length &&
      cached.rest.every((value, index) => value === rest[index])
    ) {
      return cached.result;
    }
    const result = compute(key, ...rest);
    cache.set(key, { rest, result });
    return result;
  };
}
