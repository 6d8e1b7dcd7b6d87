import {useEffect, useRef, useState} from 'react';
import type {TextInputProps} from 'react-native';
import {lengthAfterCaret} from '../model/text';

type Props = Pick<TextInputProps, 'selection' | 'onSelectionChange'>;
type Hold = (before: string, typed: string, kept: string) => void;

/** A field's props, and the call that holds its caret where an edit is cut short: new text would throw it to the end. */
export function useCaret(): [Props, Hold] {
  const selected = useRef({start: 0, end: 0});
  const [selection, setSelection] = useState<Props['selection']>();
  // It is placed once, and then is the user's again. A quick next key may have placed it anew by now.
  useEffect(
    () => setSelection(now => (now === selection ? undefined : now)),
    [selection],
  );
  return [
    {
      selection,
      onSelectionChange: ({nativeEvent}) => {
        selected.current = nativeEvent.selection;
      },
    },
    (before, typed, kept) => {
      const place = Math.max(
        0,
        kept.length - lengthAfterCaret(before, typed, selected.current),
      );
      selected.current = {start: place, end: place};
      setSelection(selected.current);
    },
  ];
}
