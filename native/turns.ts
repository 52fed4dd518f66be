type InTurn = <Result>(task: () => Promise<Result>) => Promise<Result>;

/** Runs tasks one after another, in the order given. One that fails does not stop the next. */
export function takeTurns(): InTurn {
  let previous: Promise<unknown> = Promise.resolve();
  return task => {
    const result = previous.then(task);
    previous = result.catch(() => undefined);
    return result;
  };
}
