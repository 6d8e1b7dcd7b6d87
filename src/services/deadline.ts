export class TimeoutError extends Error {
  name = 'TimeoutError';
}

/** Rejects if the call has not answered in time. Whatever it answers later is dropped. */
export function withDeadline<T>(call: Promise<T>, ms: number): Promise<T> {
  return new Promise((resolve, reject) => {
    const timer = setTimeout(() => reject(new TimeoutError()), ms);
    call.then(resolve, reject).finally(() => clearTimeout(timer));
  });
}
