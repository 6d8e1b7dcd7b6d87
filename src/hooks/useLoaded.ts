import {useEffect, useState} from 'react';
import {useServices} from './useServices';

export interface Loaded<T> {
  value: T | undefined;
  failed: boolean;
  retry(): void;
}

/** The result of `load`, which must keep its identity between renders. */
export function useLoaded<T>(load: () => Promise<T>): Loaded<T> {
  const {log} = useServices();
  const [result, setResult] = useState<{value?: T; failed?: boolean}>({});
  const [attempt, setAttempt] = useState(0);
  useEffect(() => {
    let wanted = true;
    load().then(
      value => wanted && setResult({value}),
      error => {
        log.error('screen.load', error);
        return wanted && setResult({failed: true});
      },
    );
    return () => {
      wanted = false;
    };
  }, [load, log, attempt]);
  return {
    value: result.value,
    failed: result.failed ?? false,
    retry() {
      setResult({});
      setAttempt(attempt + 1);
    },
  };
}
