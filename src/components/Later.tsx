import {useDeferredValue, type ReactNode} from 'react';

interface Props {
  /** It is needed after all, and must not wait. */
  now?: boolean;
  children: ReactNode;
}

/** For what the first screenful does not need: it mounts just after that has been drawn, and gives way to any tap. */
export default function Later({now = false, children}: Props): ReactNode {
  return useDeferredValue(true, now) || now ? children : null;
}
