import {intercept, pass, settle} from './support';

/** Lets time pass until a job that waits on timers has ended. */
export async function ended(job) {
  let done = false;
  job.finally(() => (done = true));
  for (let seconds = 0; seconds < 60 && !done; seconds++) {
    await pass(1000);
  }
  if (!done) {
    throw new Error('Still hanging after a minute');
  }
  return job;
}

export const never = () => new Promise(() => {});

/** The next call does nothing until the returned function is called. Later calls overtake it. */
export function stallNext(service, call) {
  let land;
  const mend = intercept(service, call, real => {
    mend();
    return new Promise(resolve => (land = () => resolve(real())));
  });
  return () => {
    land();
    return settle();
  };
}

/** Hands every storage call from now on, with its number, to `replacement`. */
export function interceptAll({storage}, replacement) {
  let made = 0;
  const mends = ['getMany', 'setMany', 'removeMany', 'getAllKeys', 'clear'].map(
    call =>
      intercept(storage, call, (real, given) =>
        replacement(real, made++, given),
      ),
  );
  return () => mends.forEach(mend => mend());
}
