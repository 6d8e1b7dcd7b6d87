import type {ReactElement} from 'react';
import Row, {type RowProps} from './Row';
import Tick from './Tick';

interface Props extends RowProps {
  checked: boolean;
  role?: 'checkbox' | 'radio';
}

export default function CheckRow({
  checked,
  role = 'checkbox',
  ...rest
}: Props): ReactElement {
  return (
    <Row
      role={role}
      aria-checked={checked}
      done={checked}
      end={<Tick checked={checked} />}
      {...rest}
    />
  );
}
