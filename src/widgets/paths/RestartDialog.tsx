import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import Dialog from '../../components/Dialog';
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
  const {t} = useTranslation();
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
