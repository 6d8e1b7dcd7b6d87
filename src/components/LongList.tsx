import type {ReactElement} from 'react';
import Later from './Later';

interface Props {
  /** How many rows fill a screen. */
  screenful: number;
  /** When it changes, the rest again waits its turn. */
  page?: string;
  children: ReactElement[];
}

/** Draws the first screenful of rows at once, and the rest just after. */
export default function LongList({
  screenful,
  page,
  children,
}: Props): ReactElement {
  return (
    <>
      {children.slice(0, screenful)}
      <Later key={page}>{children.slice(screenful)}</Later>
    </>
  );
}
