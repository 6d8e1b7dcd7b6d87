import type {BottomTabScreenProps} from '@react-navigation/bottom-tabs';
import {useNavigation} from '@react-navigation/native';
import {useEffect, useRef, type ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import Row from '../../components/Row';
import Screen from '../../components/Screen';
import Scroll, {type Scroller} from '../../components/Scroll';
import {useAppSelector} from '../../hooks/store';
import {useSitting} from '../../hooks/useSitting';
import type {DateKey} from '../../model/dates';
import {editableDates} from '../../model/marks';
import {selectPlace, selectPrayerDate} from '../../store/selectors/prayer';
import type {TabRoutes} from '../../types/routes';
import DayHero, {useSky} from '../../widgets/header/DayHero';
import TimesMoved from '../../widgets/prayer/TimesMoved';
import ReminderNotices from '../../widgets/reminders/ReminderNotices';
import DayPanel from './DayPanel';
import MethodLink from './MethodLink';
import MosqueQuestion from './MosqueQuestion';
import NoCity from './NoCity';
import QadaSection from './QadaSection';
import TimeNotes from './TimeNotes';
import WeekStrip from './WeekStrip';

export default function PrayerScreen({
  route: {params},
}: BottomTabScreenProps<TabRoutes, 'Prayer'>): ReactElement {
  const {t} = useTranslation();
  const navigation = useNavigation();
  const today = useAppSelector(selectPrayerDate);
  const hasTimes = useAppSelector(state => selectPlace(state) !== null);
  // An earlier day is soon let go, so that a later tick cannot land on it by mistake.
  const [picked, pick] = useSitting<DateKey>();
  const shown =
    picked && editableDates(today).includes(picked) ? picked : today;
  const page = useRef<Scroller>(null);
  useEffect(() => {
    if (params?.show === 'times') {
      page.current?.scrollTo({y: 0, animated: false});
    }
  }, [params]);

  return (
    <Screen sky={useSky()}>
      <Scroll
        ref={page}
        hero={
          <DayHero
            title={t('prayer.title')}
            date={today}
            cityTestID={hasTimes ? 'prayer-city' : undefined}
          />
        }>
        {!hasTimes && <NoCity />}
        <DayPanel date={shown} today={today} onToday={() => pick(undefined)} />
        <WeekStrip
          shown={shown}
          onPick={date => pick(date === today ? undefined : date)}
        />
        {hasTimes && (
          <>
            <MethodLink />
            <TimesMoved />
            <TimeNotes />
          </>
        )}
        <ReminderNotices />
        {hasTimes && (
          <>
            <MosqueQuestion />
            <Row
              icon="calendar"
              title={t('month.title')}
              onPress={() => navigation.navigate('Month')}
              testID="prayer-month"
            />
          </>
        )}
        <QadaSection />
      </Scroll>
    </Screen>
  );
}
