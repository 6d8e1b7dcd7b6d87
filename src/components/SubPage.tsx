import type {ReactElement, ReactNode} from 'react';
import PageBar from './PageBar';
import Screen from './Screen';
import Scroll from './Scroll';

interface Props {
  title: string;
  children: ReactNode;
}

/** A scrolling page under a title and a way back. */
export default function SubPage({title, children}: Props): ReactElement {
  return (
    <Screen>
      <PageBar title={title} />
      <Scroll>{children}</Scroll>
    </Screen>
  );
}
