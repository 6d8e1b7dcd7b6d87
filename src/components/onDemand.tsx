import {
  Suspense,
  lazy,
  useState,
  type ComponentType,
  type ReactElement,
} from 'react';

const loaders: (() => Promise<unknown>)[] = [];

/** A component whose code launch does without. Unlike a bare `lazy`, it draws at once after `loadAhead`. */
export function onDemand<P extends object>(
  find: () => Promise<ComponentType<P>>,
): ComponentType<P> {
  let loaded: ComponentType<P> | undefined;
  const load = async (): Promise<{default: ComponentType<P>}> => ({
    default: (loaded = await find()),
  });
  const awaited = lazy(load) as ComponentType<P>;
  loaders.push(load);
  return function OnDemand(props: P): ReactElement {
    const [Part] = useState(() => loaded ?? awaited);
    return (
      <Suspense>
        <Part {...props} />
      </Suspense>
    );
  };
}

/** Never rejects. A part that fails is tried again when it is needed. */
export const loadAhead = (): Promise<unknown> =>
  Promise.allSettled(loaders.map(load => load()));
