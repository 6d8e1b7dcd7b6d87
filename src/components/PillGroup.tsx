import type {ReactElement, ReactNode} from 'react';
import Stack from './Stack';

interface Props {
  label: string;
  children: ReactNode;
}

export default function PillGroup({label, children}: Props): ReactElement {
  return (
    <Stack row wrap gap="sm" role="radiogroup" aria-label={label}>
      {children}
    </Stack>
  );
}
