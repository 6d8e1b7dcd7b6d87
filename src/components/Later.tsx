import {useDeferredValue, type ReactNode} from 'react';

/** For what the first screenful does not need: it mounts just after that has been drawn. */
export default function Later({children}: {children: ReactNode}): ReactNode {
  return useDeferredValue(true, false) ? children : null;
}
