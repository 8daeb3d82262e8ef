const MOST_REMEMBERED = 8192;

/** The same function, which works out each answer once. It starts afresh before it grows large. */
export function remembered<Key, Value extends NonNullable<unknown> | null>(
  workOut: (key: Key) => Value,
): (key: Key) => Value {
  const known = new Map<Key, Value>();
  return (key) => {
    let value = known.get(key);
    if (value === undefined) {
      if (known.size === MOST_REMEMBERED) known.clear();
      known.set(key, (value = workOut(key)));
    }
    return value;
  };
}
