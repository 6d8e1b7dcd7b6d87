import type {ReactElement} from 'react';
import Dialog from '../../components/Dialog';
import {useStrings} from '../../i18n/strings';
import type {Path} from '../../model/content';

interface Props {
  path: Path;
  onConfirm(): void;
  onClose(): void;
}

export default function RestartDialog({
  path,
  onConfirm,
  onClose,
}: Props): ReactElement {
  const t = useStrings();
  return (
    <Dialog
      title={t('path.restartTitle')}
      message={t('path.restartText', {path: path.title})}
      confirm={t('path.restart')}
      onConfirm={() => {
        onClose();
        onConfirm();
      }}
      onClose={onClose}
    />
  );
}
