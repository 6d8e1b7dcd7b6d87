import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import AppText from '../../components/AppText';
import Icon from '../../components/Icon';
import Stack from '../../components/Stack';
import Tick from '../../components/Tick';
import Touch from '../../components/Touch';
import {useAppDispatch, useAppSelector} from '../../hooks/store';
import {useClockTime} from '../../hooks/useClockTime';
import {useIsRamadan} from '../../hooks/useHijri';
import type {DateKey} from '../../model/dates';
import {isMarked} from '../../model/marks';
import {causeOfGap} from '../../model/prayerNow';
import type {DayTimes, TimeName} from '../../model/prayers';
import {markPrayer} from '../../store/actions/marks';
import {selectPrayerZone} from '../../store/selectors/prayer';
import {areLoaded} from '../../store/selectors/records';
import {radius, size, space, themedStyles, useTheme} from '../../theme';
import {timeName} from '../../widgets/prayer/names';
import {isSuhoorOver} from '../../widgets/prayer/useFastWords';

interface Props {
  date: DateKey;
  name: TimeName;
  /** Absent where no time is to be shown. */
  day?: DayTimes;
  highlight: 'now' | 'next' | undefined;
  /** In place of the prayer's name, and of that in its test ids. */
  title?: string;
  id?: string;
}

const ROOM_FOR_ICON = 300;

/** A time, and for a prayer its box. */
export default function PrayerRow({
  date,
  name,
  day,
  highlight,
  title,
  id,
}: Props): ReactElement {
  const {t} = useTranslation();
  const styles = useStyles();
  const {room} = useTheme();
  const dispatch = useAppDispatch();
  const timeAt = useClockTime(useAppSelector(selectPrayerZone));
  const ramadan = useIsRamadan(date);
  const done = useAppSelector(
    state => name !== 'sunrise' && isMarked(state.marks[date], name),
  );
  const readable = useAppSelector(state => areLoaded(state, `marks/${date}`));
  const suhoorOver = useAppSelector(
    state => !!day && isSuhoorOver(day, state.clock.now),
  );

  const suhoor =
    day && ramadan && name === 'fajr' && (day.imsak ? 'imsak' : 'suhoor');
  const label = title ?? timeName(name, date);
  const detail = [
    day?.estimated.includes(name) && t('prayer.estimate'),
    suhoor &&
      t(`ramadan.${suhoor}${suhoorOver ? 'Over' : ''}`, {
        time: timeAt(day.imsak),
      }),
    day && ramadan && name === 'maghrib' && t('ramadan.iftar'),
  ]
    .filter(Boolean)
    .join(' · ');
  const at = day?.times[name];
  const spoken = [
    label,
    day &&
      (at
        ? timeAt(at)
        : t('missing.spoken', {why: t(`missing.why.${causeOfGap(day)}`)})),
    detail,
    highlight && t(`prayer.spoken.${highlight}`),
  ]
    .filter(Boolean)
    .join(', ');
  const note =
    day && at === null ? t(`missing.short.${causeOfGap(day)}`) : detail;
  const tone = done ? 'doneText' : 'heading';

  const nameText = (
    <AppText variant={name === 'sunrise' ? 'small' : 'label'} tone={tone}>
      {label}
    </AppText>
  );
  const noteText = note ? (
    <AppText variant="caption" tone={done ? 'doneText' : 'muted'}>
      {note}
    </AppText>
  ) : null;
  const timeText = at !== undefined && (
    <AppText
      variant={name === 'sunrise' ? 'label' : 'strong'}
      tone={tone}
      tabular
      testID={`time-${name}`}>
      {timeAt(at)}
    </AppText>
  );
  const parts = (
    <>
      {room >= ROOM_FOR_ICON && <Icon name={name} />}
      {suhoor === 'imsak' ? (
        // Beside these words, fajr's time would be read as the end of suhoor.
        <Stack fill>
          <Stack row style={styles.apart}>
            {nameText}
            {timeText}
          </Stack>
          {noteText}
        </Stack>
      ) : (
        <>
          <Stack fill>
            {nameText}
            {noteText}
          </Stack>
          {timeText}
        </>
      )}
    </>
  );
  return name === 'sunrise' ? (
    <View
      accessible
      role="group"
      aria-label={spoken}
      style={[styles.row, styles.sunrise]}>
      {parts}
    </View>
  ) : (
    <Touch
      role="checkbox"
      aria-checked={done}
      aria-label={spoken}
      disabled={!readable}
      onPress={() => dispatch(markPrayer(date, name, !done))}
      testID={`mark-${id ?? name}`}
      style={[
        styles.row,
        styles.prayer,
        done && styles.done,
        highlight && styles.highlighted,
      ]}>
      {parts}
      {readable && <Tick checked={done} />}
    </Touch>
  );
}

const useStyles = themedStyles(({colors, room}) => {
  const gap = room < ROOM_FOR_ICON ? space.sm : space.md;
  return {
    row: {
      flexDirection: 'row',
      alignItems: 'center',
      gap,
      paddingVertical: 2,
      paddingHorizontal: gap,
      borderRadius: radius.row,
      borderWidth: 2,
      borderColor: 'transparent',
    },
    apart: {justifyContent: 'space-between'},
    prayer: {minHeight: size.button, backgroundColor: colors.card},
    sunrise: {paddingRight: 2 * gap + size.tick},
    done: {backgroundColor: colors.done},
    highlighted: {borderColor: colors.accent},
  };
});
