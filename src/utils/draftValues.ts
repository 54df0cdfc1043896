type Values = Record<string, unknown>;

/** Returns the entries of `values` that differ from `pristineValues`. */
export function pickChangedValues(values: Values, pristineValues: Values): Values {
  return Object.fromEntries(
    Object.entries(values).filter(
      ([name, value]) => JSON.stringify(value) !== JSON.stringify(pristineValues[name]),
    ),
  );
}

/**
 * Returns what a draft stores, or null if nothing changed. A date that still has its default, `today`,
 * is left out, so that a draft restored on a later day does not backdate the entry.
 */
export function toDraftValues(
  values: Values,
  pristineValues: Values,
  today: string,
): Values | null {
  const changedValues = pickChangedValues(values, pristineValues);
  if (Object.keys(changedValues).length === 0) return null;
  return Object.fromEntries(
    Object.entries(values).filter(([name, value]) => name in changedValues || value !== today),
  );
}
