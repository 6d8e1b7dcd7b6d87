import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import Dialog from '../../components/Dialog';
import {useAppDispatch, useAppSelector} from '../../hooks/store';
import {selectEuropeFit} from '../../store/selectors/prayer';
import {methodChosen, preferencesChanged} from '../../store/slices/profile';

export default function EuropeCalendarDialog({
  onClose,
}: {
  onClose(): void;
}): ReactElement {
  const {t} = useTranslation();
  const dispatch = useAppDispatch();
  const unchecked = useAppSelector(selectEuropeFit) === 'unchecked';
  return (
    <Dialog
      title={t('europe.question')}
      message={[t('europe.text'), unchecked && t('europe.unchecked')]
        .filter(Boolean)
        .join(' ')}
      confirm={t('europe.accept')}
      cancel={t('common.notNow')}
      onConfirm={() => {
        dispatch(methodChosen('diyanet'));
        dispatch(preferencesChanged({europeCalendar: true}));
        onClose();
      }}
      onClose={onClose}
    />
  );
}
