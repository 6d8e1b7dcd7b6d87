import {useState, type ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import Row from '../../components/Row';
import Sheet from '../../components/Sheet';
import {useAppDispatch, useAppSelector} from '../../hooks/store';
import {formatDate} from '../../i18n/format';
import {addDays, type DateKey} from '../../model/dates';
import {PAUSE_DAYS} from '../../model/reminderPlan';
import {selectPause, selectPrayerDate} from '../../store/selectors/prayer';
import {preferencesChanged} from '../../store/slices/profile';

/** Null is until the user resumes them. */
const LENGTHS = [...PAUSE_DAYS, null];

/** Offers a pause while a prayer reminder is on. It asks no reason. */
export default function PauseRow(): ReactElement | null {
  const {t} = useTranslation();
  const dispatch = useAppDispatch();
  const today = useAppSelector(selectPrayerDate);
  const offered = useAppSelector(
    state =>
      !selectPause(state) &&
      state.reminders.some(({enabled, prayer}) => enabled && prayer),
  );
  const [choosing, setChoosing] = useState(false);

  function pause(resumesOn: DateKey | null): void {
    setChoosing(false);
    dispatch(preferencesChanged({prayerPause: {resumesOn}}));
  }

  return offered ? (
    <>
      <Row
        icon="pause"
        title={t('pause.title')}
        onPress={() => setChoosing(true)}
        testID="reminders-pause"
      />
      {choosing && (
        <Sheet title={t('pause.title')} onClose={() => setChoosing(false)}>
          {LENGTHS.map(days => {
            const resumesOn = days ? addDays(today, days) : null;
            return (
              <Row
                key={days}
                title={
                  days
                    ? t('pause.days', {count: days})
                    : t('pause.untilResumed')
                }
                detail={
                  resumesOn && t('pause.backOn', {date: formatDate(resumesOn)})
                }
                onPress={() => pause(resumesOn)}
                testID={`pause-${days ?? 'indefinite'}`}
              />
            );
          })}
        </Sheet>
      )}
    </>
  ) : null;
}
