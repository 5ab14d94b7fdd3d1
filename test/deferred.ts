type Deferred<Value> = { promise: Promise<Value>; resolve(value: Value): void };

/** A promise that the test resolves. Node 20 has no Promise.withResolvers. */
export function createDeferred<Value>(): Deferred<Value> {
  let resolve!: (value: Value) => void;
  const promise = new Promise<Value>(resolvePromise => (resolve = resolvePromise));
  return { promise, resolve };
}
