export interface Deferred<Value> {
  promise: Promise<Value>;
  resolve(value: Value): void;
}

/** Returns a promise that the test resolves, to hold a request in flight. */
export function createDeferred<Value = void>(): Deferred<Value> {
  let resolvePromise: (value: Value) => void;
  const promise = new Promise<Value>((resolve) => {
    resolvePromise = resolve;
  });
  return { promise, resolve: (value) => resolvePromise(value) };
}
