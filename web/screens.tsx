// What the tab navigator uses of react-native-screens, for a browser. It must not import react-native:
// the navigator `require`s it, so the build would wrap every module of that and run them all at launch.
import type {CSSProperties, ReactElement, ReactNode} from 'react';

const FRAME: CSSProperties = {position: 'relative', zIndex: 0, flex: 1};
const SHOWN: CSSProperties = {
  position: 'absolute',
  inset: 0,
  display: 'flex',
  contain: 'strict',
};
// It keeps its layout, and is neither painted nor reached by the keyboard.
const HIDDEN: CSSProperties = {
  ...SHOWN,
  zIndex: -1,
  contentVisibility: 'hidden',
};

export const screensEnabled = (): boolean => true;

export function ScreenContainer({
  children,
}: {
  children: ReactNode;
}): ReactElement {
  return <div style={FRAME}>{children}</div>;
}

export function Screen({
  activityState,
  children,
}: {
  activityState: number;
  children: ReactNode;
}): ReactElement {
  return <div style={activityState === 0 ? HIDDEN : SHOWN}>{children}</div>;
}
