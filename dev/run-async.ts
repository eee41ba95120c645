/** Runs `operation` in a later microtask and turns an exception into a rejection, as a native call does. */
export function runAsync<Result>(operation: () => Result): Promise<Result> {
  return Promise.resolve().then(operation);
}
