import {useState, type ReactElement, type ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import Stepper from '../../components/Stepper';
import SwitchRow from '../../components/SwitchRow';
import TimeRow from '../../components/TimeRow';
import {useAppDispatch, useAppSelector} from '../../hooks/store';
import {LIMITS, type Reminder} from '../../model/records';
import {switchReminder} from '../../store/actions/reminders';
import {
  selectPause,
  selectPrayerDate,
  selectTimesOn,
} from '../../store/selectors/prayer';
import {reminderChanged} from '../../store/slices/reminders';

interface Props {
  reminder: Reminder;
  onSwitch(): void;
  /** Stands right under the switch. */
  children: ReactNode;
}

export default function ReminderRow({
  reminder: {id, prayer, time, offsetMin, enabled},
  onSwitch,
  children,
}: Props): ReactElement {
  const {t} = useTranslation();
  const dispatch = useAppDispatch();
  const uses24Hours = useAppSelector(state => state.clock.uses24Hours);
  const suggested = useAppSelector(state => state.profile.preferredTime === id);
  const refused = useAppSelector(state => state.ui.remindersRefused);
  const isPaused = useAppSelector(state => !!selectPause(state));
  const hasNoTime = useAppSelector(
    state =>
      !!prayer &&
      selectTimesOn(state, selectPrayerDate(state))?.times[prayer] === null,
  );
  const [tried, setTried] = useState(false);
  const name = t(`reminders.names.${id}`);

  function detail(): string | null {
    if (refused && (enabled || tried)) {
      return t('reminders.refused');
    }
    if (enabled && prayer && (isPaused || hasNoTime)) {
      return t(isPaused ? 'pause.row' : 'reminders.noTime');
    }
    if (enabled && prayer) {
      return t(offsetMin === 0 ? 'reminders.onTime' : 'reminders.before', {
        minutes: offsetMin,
      });
    }
    return suggested && !enabled ? t('reminders.suggested') : null;
  }

  return (
    <>
      <SwitchRow
        icon={prayer ?? (id === 'morning' ? 'sunrise' : 'isha')}
        title={name}
        detail={detail()}
        on={enabled}
        onSwitch={on => {
          setTried(true);
          onSwitch();
          dispatch(switchReminder(id, on));
        }}
        testID={`reminder-${id}`}
      />
      {children}
      {enabled && time && (
        <TimeRow
          label={t('reminders.time', {name})}
          time={time}
          uses24Hours={uses24Hours}
          onChange={next => dispatch(reminderChanged({id, time: next}))}
          testID={`reminder-${id}-time`}
        />
      )}
      {enabled && prayer && (
        <Stepper
          label={t('reminders.minutesBefore')}
          spoken={t('reminders.minutesBeforePrayer', {name})}
          value={offsetMin}
          shown={String(offsetMin)}
          least={0}
          most={LIMITS.reminderOffset}
          onChange={minutes =>
            dispatch(reminderChanged({id, offsetMin: minutes}))
          }
          testID={`reminder-${id}-offset`}
        />
      )}
    </>
  );
}
