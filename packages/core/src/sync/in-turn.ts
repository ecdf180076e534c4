export type InTurn = <Result>(task: () => Promise<Result>) => Promise<Result>;

/** Runs tasks one after the other, in the order given. One that fails does not stop the next. */
export function takeTurns(): InTurn {
  let last: Promise<unknown> = Promise.resolve();
  return (task) => {
    const result = last.then(task);
    last = result.catch(() => undefined);
    return result;
  };
}
