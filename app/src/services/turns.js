/** Gives `inTurn(work)`, which starts `work` once all earlier work has settled, and gives its result. */
export function createTurns() {
  let last = Promise.resolve();
  return (work) => {
    const turn = last.then(work);
    last = turn.catch(() => {});
    return turn;
  };
}
