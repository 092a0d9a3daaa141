type InTurn = <Result>(job: () => Promise<Result>) => Promise<Result>;

/** Runs jobs one at a time, in order. One that fails holds up no other. */
export function takeTurns(): InTurn {
  let last: Promise<unknown> = Promise.resolve();
  return job => {
    const result = last.then(job);
    last = Promise.allSettled([result]);
    return result;
  };
}
