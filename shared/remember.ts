/** Works a pure function out once for each key. For the few keys that keep coming back. */
export function remember<Key, Result>(work: (key: Key) => Result): (key: Key) => Result {
  return keptIn(new Map<Key, Result>(), work);
}

/** Works a pure function out once for each object, and forgets it along with that object. */
export function rememberPerObject<Key extends object, Result>(
  work: (key: Key) => Result,
): (key: Key) => Result {
  return keptIn(new WeakMap<Key, Result>(), work);
}

interface Results<Key, Result> {
  get(key: Key): Result | undefined;
  set(key: Key, result: Result): unknown;
}

function keptIn<Key, Result>(
  results: Results<Key, Result>,
  work: (key: Key) => Result,
): (key: Key) => Result {
  return key => {
    const known = results.get(key);
    if (known !== undefined) return known;
    const result = work(key);
    results.set(key, result);
    return result;
  };
}
