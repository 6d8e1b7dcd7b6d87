import {useIsFocused} from '@react-navigation/native';
import {useLayoutEffect, useState, type ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import AppText from '../../components/AppText';
import {useServices} from '../../hooks/useServices';
import {twoDigits, type Instant} from '../../model/dates';

const SECONDS_SHOWN_FROM = 10 * 60;
const TICK = 500;

/** Whole minutes, rounded up as a glance at the clock would, until the last few. */
function secondsLeft(until: Instant, now: Instant): number {
  const seconds = Math.max(0, Math.ceil((until - now) / 1000));
  return seconds < SECONDS_SHOWN_FROM ? seconds : Math.ceil(seconds / 60) * 60;
}

/** It keeps its own time, so a tick redraws nothing else. It is not a live region, and stays silent. */
export default function Countdown({until}: {until: Instant}): ReactElement {
  const {t} = useTranslation();
  const {clock} = useServices();
  const focused = useIsFocused();
  const [left, setLeft] = useState(() => secondsLeft(until, clock.now()));

  useLayoutEffect(() => {
    if (focused) {
      const update = (): void => setLeft(secondsLeft(until, clock.now()));
      update();
      const ticking = setInterval(update, TICK);
      return () => clearInterval(ticking);
    }
  }, [clock, focused, until]);

  const parts = {
    hours: Math.floor(left / 3600),
    minutes: Math.floor(left / 60) % 60,
    seconds: twoDigits(left % 60),
  };
  const unit =
    left < SECONDS_SHOWN_FROM
      ? 'seconds'
      : parts.hours > 0
        ? 'hours'
        : 'minutes';
  return (
    <AppText
      variant="title"
      tone="brand"
      tabular
      role="timer"
      aria-label={t(`countdown.spoken.${unit}`, parts)}
      testID="countdown">
      {t(`countdown.${unit}`, parts)}
    </AppText>
  );
}
