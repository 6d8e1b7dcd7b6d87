import {useEffect, useRef, type ComponentRef, type RefObject} from 'react';
import type {LayoutChangeEvent, View} from 'react-native';

export interface Box {
  width: number;
  height: number;
}

interface Measured {
  ref: RefObject<ComponentRef<typeof View> | null>;
  onLayout(event: LayoutChangeEvent): void;
}

/** Props that report a view's size to `keep`, which must keep its identity between renders. */
export function useMeasured(keep: (box: Box) => void): Measured {
  const ref = useRef<ComponentRef<typeof View>>(null);
  // A browser sends no layout event to a tab that has not been shown yet.
  useEffect(() => {
    ref.current?.measure((_x, _y, width, height) => {
      if (height > 0) {
        keep({width, height});
      }
    });
  }, [keep]);
  return {
    ref,
    onLayout({nativeEvent: {layout}}) {
      if (layout.height > 0) {
        keep(layout);
      }
    },
  };
}
