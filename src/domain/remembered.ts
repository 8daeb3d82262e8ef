const MOST_REMEMBERED = 8192;

/** The same function, which works out each answer once. It starts afresh before it grows large. */
export function remembered<Key, Value extends NonNullable<unknown> | null>(
  workOut: (key: Key) => Value,
): (key: Key) => Value {
  const known = new Map<Key, Value>();
  // Rows of a table often repeat the one above, and a comparison is cheaper than a look-up.
  let lastKey: Key | undefined;
  let lastValue: Value | undefined;
  return (key) => {
    if (key === lastKey && lastValue !== undefined) return lastValue;
    let value = known.get(key);
    if (value === undefined) {
      if (known.size === MOST_REMEMBERED) known.clear();
      known.set(key, (value = workOut(key)));
    }
    lastKey = key;
    return (lastValue = value);
  };
}
