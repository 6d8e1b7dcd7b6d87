import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import AppText from '../../components/AppText';
import List from '../../components/List';
import PageBar from '../../components/PageBar';
import Screen from '../../components/Screen';
import Stack from '../../components/Stack';
import {useAppSelector} from '../../hooks/store';
import {causeOfGap} from '../../model/prayerNow';
import {TIME_NAMES} from '../../model/prayers';
import {selectPrayerDate, selectTimes} from '../../store/selectors/prayer';
import {GUTTER, radius, space, themedStyles, useTheme} from '../../theme';
import {useMethodSummary} from '../../widgets/prayer/useMethodSummary';
import MonthRow from './MonthRow';

const ROOM_FOR_SIX = 320;

export default function MonthScreen(): ReactElement {
  const {t} = useTranslation();
  const styles = useStyles();
  const wide = useTheme().room >= ROOM_FOR_SIX;
  const today = useAppSelector(selectPrayerDate);
  const city = useAppSelector(state => state.profile.place?.name);
  const days = useAppSelector(selectTimes).filter(({date}) => date >= today);
  const gap = days.find(({times}) => Object.values(times).includes(null));
  const names = TIME_NAMES.map(name => t(`prayers.${name}`));
  const notes = [
    t('month.whose', {city, name: useMethodSummary()}),
    days.some(({estimated}) => estimated.length > 0) && t('month.estimates'),
    gap && t('missing.dash', {why: t(`missing.whySoon.${causeOfGap(gap)}`)}),
    days.some(({ramadanIsha}) => ramadanIsha) && t('ramadan.isha'),
  ];
  return (
    <Screen>
      <PageBar title={t('month.title')} />
      {wide && (
        <Stack row aria-hidden style={styles.names}>
          {names.map(name => (
            <AppText
              key={name}
              fill
              variant="tab"
              tone="onDeep"
              centred
              allowFontScaling={false}
              style={styles.name}>
              {name}
            </AppText>
          ))}
        </Stack>
      )}
      <List
        data={days}
        // A month is short enough to make whole, a screenful at a time.
        windowSize={21}
        renderItem={({item}) => (
          <MonthRow
            day={item}
            isToday={item.date === today}
            names={names}
            wide={wide}
          />
        )}
        ListHeaderComponent={
          <AppText variant="caption" tone="muted">
            {notes.filter(Boolean).join(' ')}
          </AppText>
        }
      />
    </Screen>
  );
}

const useStyles = themedStyles(({colors}) => ({
  names: {
    marginHorizontal: GUTTER,
    paddingVertical: space.sm,
    borderRadius: radius.row,
    backgroundColor: colors.band,
  },
  name: {marginHorizontal: -space.xs},
}));
