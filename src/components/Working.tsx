import type {ReactElement} from 'react';
import AppText from './AppText';
import ProgressBar from './ProgressBar';
import Stack from './Stack';

interface Props {
  label: string;
  share: number;
}

export default function Working({label, share}: Props): ReactElement {
  return (
    <Stack
      gap="sm"
      accessible
      role="progressbar"
      aria-label={label}
      aria-valuenow={Math.round(share * 100)}
      aria-valuemin={0}
      aria-valuemax={100}
      testID="working">
      <AppText variant="caption" tone="muted" centred>
        {label}
      </AppText>
      <ProgressBar share={share} />
    </Stack>
  );
}
