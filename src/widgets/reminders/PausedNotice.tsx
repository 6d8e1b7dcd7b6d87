import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import Button from '../../components/Button';
import Notice from '../../components/Notice';
import {useAppDispatch} from '../../hooks/store';
import {formatDate} from '../../i18n/format';
import type {DateKey} from '../../model/dates';
import {preferencesChanged} from '../../store/slices/profile';

export default function PausedNotice({
  pause: {resumesOn},
}: {
  pause: {resumesOn: DateKey | null};
}): ReactElement {
  const {t} = useTranslation();
  const dispatch = useAppDispatch();
  return (
    <Notice
      icon="pause"
      text={
        resumesOn
          ? t('pause.until', {date: formatDate(resumesOn)})
          : t('pause.indefinite')
      }
      testID="reminders-paused">
      <Button
        kind="quiet"
        label={t('pause.resume')}
        onPress={() => dispatch(preferencesChanged({prayerPause: null}))}
        testID="reminders-resume"
      />
    </Notice>
  );
}
