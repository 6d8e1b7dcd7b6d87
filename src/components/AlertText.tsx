import {useEffect, type ReactElement} from 'react';
import {AccessibilityInfo, Platform} from 'react-native';
import type {Colour, Variant} from '../theme';
import AppText from './AppText';

interface Props {
  variant: Variant;
  tone?: Colour;
  fill?: boolean;
  children: string;
}

/** Words that a screen reader speaks as they appear. */
export default function AlertText(props: Props): ReactElement {
  // iOS has no live regions.
  useEffect(() => {
    if (Platform.OS === 'ios') {
      AccessibilityInfo.announceForAccessibilityWithOptions(props.children, {
        queue: true,
      });
    }
  }, [props.children]);
  return <AppText role="alert" aria-live="polite" {...props} />;
}
