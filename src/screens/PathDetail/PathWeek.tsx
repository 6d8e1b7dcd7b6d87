import {useState, type ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import AppText from '../../components/AppText';
import DayStrip, {type StripDay} from '../../components/DayStrip';
import Section from '../../components/Section';
import Stack from '../../components/Stack';
import {useAppSelector} from '../../hooks/store';
import {formatDate, formatWeekday} from '../../i18n/format';
import type {Path} from '../../model/content';
import {addDays} from '../../model/dates';
import {
  dayToShow,
  firstUndoneDay,
  hasBegun,
  isDayUnlocked,
  isPathOver,
  unlockDate,
  stepOn,
} from '../../model/paths';
import {selectToday} from '../../store/selectors/records';
import PathClosing from '../../widgets/paths/PathClosing';
import StartButton from '../../widgets/paths/StartButton';
import PathDayView from './PathDayView';

interface Props {
  path: Path;
  firstShown?: number;
}

export default function PathWeek({path, firstShown}: Props): ReactElement {
  const {t} = useTranslation();
  const today = useAppSelector(selectToday);
  const progress = useAppSelector(state => state.paths[path.id]);
  const active = useAppSelector(
    state => state.profile.activePathId === path.id,
  );
  // Only the user turns the page, so midnight cannot put another day under a finger.
  const [picked, setPicked] = useState(
    firstShown ?? (progress ? dayToShow(progress, active, today) : 1),
  );

  // Before a path is started, its first day can be read.
  const isUnlocked = (day: number): boolean =>
    progress ? isDayUnlocked(progress, day, today) : day === 1;

  // Starting again can lock the day that was picked. One that was asked for shows its note even so.
  const shown = isUnlocked(picked) || picked === firstShown ? picked : 1;

  function unlockWords(day: number): string {
    if (!progress) {
      return t('path.opensOnceStarted', {day});
    }
    const date = unlockDate(progress, day);
    return date === addDays(today, 1)
      ? t('path.opensTomorrow', {day})
      : t('path.opensOn', {day, date: formatDate(date)});
  }

  const days = path.days.map(({dayIndex: day, title}): StripDay => {
    const state = !isUnlocked(day)
      ? 'locked'
      : progress?.completedDays.includes(day)
        ? 'done'
        : 'todo';
    return {
      id: String(day),
      caption:
        progress && stepOn(progress, today)
          ? formatWeekday(unlockDate(progress, day))
          : t('path.day'),
      number: day,
      label:
        state === 'locked'
          ? unlockWords(day)
          : t(state === 'done' ? 'path.dayDone' : 'path.dayTitle', {
              day,
              title,
            }),
      state,
      chosen: day === shown,
      testID: `path-day-${day}`,
    };
  });
  const ahead = days.filter(({state}) => state === 'locked');

  return (
    <>
      <Stack gap="sm">
        <DayStrip
          label={t('path.days')}
          days={days}
          onChoose={id => setPicked(Number(id))}
        />
        {ahead.length > 0 && (
          <AppText variant="caption" tone="muted" centred>
            {progress ? ahead[0].label : t('path.preview')}
          </AppText>
        )}
      </Stack>
      <PathDayView
        pathId={path.id}
        day={path.days[shown - 1]}
        unlocked={isUnlocked(shown)}
      />
      {progress && isPathOver(progress, today) && (
        <PathClosing path={path} progress={progress} />
      )}
      {ahead.length > 0 && (
        <Section title={t('path.ahead')}>
          {ahead.map(({id, number, label}) => (
            <Stack key={id}>
              <AppText variant="label" tone="heading">
                {path.days[number - 1].title}
              </AppText>
              <AppText variant="caption" tone="muted">
                {label}
              </AppText>
            </Stack>
          ))}
        </Section>
      )}
      {progress &&
        firstUndoneDay(progress) &&
        (!active || hasBegun(progress, today)) && (
          <StartButton
            path={path}
            kind="link"
            label={t('path.restart')}
            testID="path-start"
          />
        )}
    </>
  );
}
