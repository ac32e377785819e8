/** Runs tasks one after another, in the order given, whether or not earlier ones fail. */

export function inTurn() {
  let last: Promise<unknown> = Promise.resolve();
  return function next<Result>(task: () => Promise<Result>): Promise<Result> {
    const result = last.then(task);
    last = result.catch(() => {});
    return result;
  };
}
