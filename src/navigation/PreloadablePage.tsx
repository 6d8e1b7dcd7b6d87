import {useIsFocused} from '@react-navigation/native';
import {Component, type ReactElement, type ReactNode} from 'react';
import Later from '../components/Later';

interface Props {
  shown: boolean;
  children: ReactNode;
}

interface State {
  shown?: boolean;
  failure?: {error: unknown};
}

/** A hidden page's failure leaves the others usable. It is tried again, and reported, when that page is opened. */
class HeldFailure extends Component<Props, State> {
  state: State = {};

  static getDerivedStateFromError(error: unknown): State {
    return {failure: {error}};
  }

  static getDerivedStateFromProps({shown}: Props, state: State): State {
    return shown === state.shown ? state : {shown, failure: undefined};
  }

  render(): ReactNode {
    const {failure} = this.state;
    if (failure && this.props.shown) {
      throw failure.error;
    }
    return failure ? null : this.props.children;
  }
}

/** A page that is mounted ahead of its first opening is drawn in the background. */
export default function PreloadablePage({
  children,
}: {
  children: ReactNode;
}): ReactElement {
  const shown = useIsFocused();
  return (
    <HeldFailure shown={shown}>
      <Later now={shown}>{children}</Later>
    </HeldFailure>
  );
}
