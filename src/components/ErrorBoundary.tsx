import {Component, type ReactNode} from 'react';
import {t} from '../i18n';
import Button from './Button';
import Fallback from './Fallback';

interface Props {
  /** Puts away whatever would be shown again at once. */
  onFailure(error: unknown): void;
  children: ReactNode;
}

interface State {
  failed: boolean;
}

/** Going back mounts the navigator afresh, on Today. Records live outside it and are untouched. */
export default class ErrorBoundary extends Component<Props, State> {
  state: State = {failed: false};

  static getDerivedStateFromError(): State {
    return {failed: true};
  }

  componentDidCatch(error: unknown): void {
    this.props.onFailure(error);
  }

  render(): ReactNode {
    return this.state.failed ? (
      <Fallback title={t('crash.title')} text={t('crash.text')}>
        <Button
          label={t('crash.back')}
          onPress={() => this.setState({failed: false})}
        />
      </Fallback>
    ) : (
      this.props.children
    );
  }
}
