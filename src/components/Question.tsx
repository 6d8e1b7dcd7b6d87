import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import Button from './Button';
import Notice from './Notice';
import Stack from './Stack';

interface Props {
  text: string;
  confirm: string;
  onConfirm(): void;
  onCancel(): void;
}

/** Asks in the page, or in a sheet, over which iOS could show no dialog. */
export default function Question({
  text,
  confirm,
  onConfirm,
  onCancel,
}: Props): ReactElement {
  const {t} = useTranslation();
  return (
    <Notice alert text={text}>
      <Stack row wrap gap="sm">
        <Button
          kind="quiet"
          label={confirm}
          onPress={onConfirm}
          testID="question-confirm"
          stretch
        />
        <Button
          kind="link"
          label={t('common.cancel')}
          onPress={onCancel}
          testID="question-cancel"
          stretch
        />
      </Stack>
    </Notice>
  );
}
