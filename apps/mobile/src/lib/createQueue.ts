export type Queue = <Result>(work: () => PromiseLike<Result>) => Promise<Result>;

/** Runs the pieces of work that it is given one after another, whether or not each succeeds. */
export function createQueue(): Queue {
  let last: Promise<unknown> = Promise.resolve();
  return (work) => {
    const result = last.then(work);
    last = result.catch(() => undefined);
    return result;
  };
}
