import type {ReactElement, ReactNode} from 'react';
import PageBar from './PageBar';
import Screen from './Screen';
import Scroll from './Scroll';

interface Props {
  title: string;
  steady?: boolean;
  children: ReactNode;
}

/** A scrolling page under a title and a way back. */
export default function SubPage({title, ...rest}: Props): ReactElement {
  return (
    <Screen>
      <PageBar title={title} />
      <Scroll {...rest} />
    </Screen>
  );
}
