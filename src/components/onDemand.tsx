import {
  useEffect,
  useState,
  type ComponentType,
  type ReactElement,
} from 'react';

const loaders: (() => Promise<unknown>)[] = [];

/**
 * A component whose code launch does without. Unlike React's `lazy`, it draws as soon as its
 * code has come, and after a failure it tries again at its next mount.
 */
export function onDemand<P extends object>(
  find: () => Promise<ComponentType<P>>,
): ComponentType<P> {
  let loaded: ComponentType<P> | undefined;
  const load = async (): Promise<ComponentType<P>> => (loaded = await find());
  loaders.push(load);
  return function OnDemand(props: P): ReactElement | null {
    const [Part, setPart] = useState(() => loaded);
    useEffect(() => {
      if (!Part) {
        load().then(
          found => setPart(() => found),
          // Thrown while drawing, it reaches the error boundary.
          error =>
            setPart(() => {
              throw error;
            }),
        );
      }
    }, [Part]);
    return Part ? <Part {...props} /> : null;
  };
}

/** Never rejects. */
export const loadAhead = (): Promise<unknown> =>
  Promise.allSettled(loaders.map(load => load()));
