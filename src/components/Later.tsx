import {useDeferredValue, type ReactNode} from 'react';

/** For what lies below the first screenful: it mounts just after that has been drawn. */
export default function Later({children}: {children: ReactNode}): ReactNode {
  return useDeferredValue(true, false) ? children : null;
}
