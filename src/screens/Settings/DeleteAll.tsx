import {useState, type ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import Button from '../../components/Button';
import Dialog from '../../components/Dialog';
import Notice from '../../components/Notice';
import {useAppDispatch} from '../../hooks/store';
import {eraseEverything} from '../../store/actions/records';

export default function DeleteAll(): ReactElement {
  const {t} = useTranslation();
  const dispatch = useAppDispatch();
  const [step, setStep] = useState<'idle' | 'asking' | 'erasing' | 'failed'>(
    'idle',
  );

  function erase(): void {
    setStep('erasing');
    dispatch(eraseEverything()).then(erased => erased || setStep('failed'));
  }

  return (
    <>
      {step === 'failed' && <Notice alert text={t('erase.failed')} />}
      <Button
        kind="danger"
        label={t('erase.button')}
        busy={step === 'erasing'}
        onPress={() => setStep('asking')}
        testID="settings-delete"
      />
      {step === 'asking' && (
        <Dialog
          destructive
          title={t('erase.title')}
          message={t('erase.text')}
          confirm={t('erase.confirm')}
          onConfirm={erase}
          onClose={() => setStep('idle')}
        />
      )}
    </>
  );
}
