import {NavigationContext, useIsFocused} from '@react-navigation/native';
import {
  use,
  useId,
  useLayoutEffect,
  type ComponentType,
  type ReactElement,
  type ReactNode,
} from 'react';
import {KeyboardAvoidingView, StyleSheet, View} from 'react-native';
import type {ModalProps} from 'react-native-modal';
import {useSafeAreaInsets} from 'react-native-safe-area-context';
import {space, useTheme} from '../theme';
import {useReducedMotion} from '../theme/useReducedMotion';
import {isStrayTap} from './strayTaps';
import {useModalTurn} from './useModalTurn';

// The library's code runs when the first dialog opens, so launch does without it.
const loadModal = (): ComponentType<Partial<ModalProps>> =>
  require('react-native-modal').default;

interface Props {
  title: string;
  /** A sheet stands on the bottom edge, and a dialog at the centre. */
  sheet?: boolean;
  onShow?: () => void;
  onClose(): void;
  children: ReactNode;
}

/** A reminder can change the tab. The old one then freezes, and iOS would keep its sheet up for good. */
function CloseOnLeaving({onClose}: Pick<Props, 'onClose'>): null {
  const inFront = useIsFocused();
  useLayoutEffect(() => {
    if (!inFront) {
      onClose();
    }
  }, [inFront, onClose]);
  return null;
}

/** Shown for as long as it is mounted, so that a closed one costs nothing and opens afresh. */
export default function Overlay({
  title,
  sheet,
  onShow,
  onClose,
  children,
}: Props): ReactElement {
  const Modal = loadModal();
  const {colors} = useTheme();
  const {top} = useSafeAreaInsets();
  const id = useId();
  const animationType = useReducedMotion() ? 'none' : 'fade';
  const onScreen = use(NavigationContext) !== undefined;
  const modal = useModalTurn() && (
    <Modal
      isVisible
      aria-label={title}
      statusBarTranslucent
      {...{animationType, onShow}}
      // With our patch, 0 leaves out the library's animation, which runs on the JavaScript thread.
      animationInTiming={0}
      hasBackdrop={false}
      onBackButtonPress={onClose}
      style={styles.modal}>
      <View
        aria-hidden
        onStartShouldSetResponder={() => true}
        onResponderRelease={event => isStrayTap(event, id) || onClose()}
        style={[StyleSheet.absoluteFill, {backgroundColor: colors.scrim}]}
      />
      <KeyboardAvoidingView
        behavior="padding"
        style={[
          styles.frame,
          sheet && styles.bottom,
          {paddingTop: top + space.lg},
        ]}>
        {children}
      </KeyboardAvoidingView>
    </Modal>
  );
  return (
    <>
      {onScreen && <CloseOnLeaving onClose={onClose} />}
      {modal}
    </>
  );
}

const styles = StyleSheet.create({
  modal: {margin: 0},
  frame: {
    flex: 1,
    alignItems: 'center',
    justifyContent: 'center',
    pointerEvents: 'box-none',
  },
  bottom: {justifyContent: 'flex-end'},
});
