import type {BottomTabScreenProps} from '@react-navigation/bottom-tabs';
import {useNavigation} from '@react-navigation/native';
import {useEffect, useRef, type ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import Later from '../../components/Later';
import Row from '../../components/Row';
import Screen from '../../components/Screen';
import Scroll, {type Scroller} from '../../components/Scroll';
import {useAppSelector} from '../../hooks/store';
import {selectPlace, selectPrayerDate} from '../../store/selectors/prayer';
import type {TabRoutes} from '../../types/routes';
import DayHero, {useSky} from '../../widgets/header/DayHero';
import OtherClock from '../../widgets/prayer/OtherClock';
import TimesMoved from '../../widgets/prayer/TimesMoved';
import PauseRow from '../../widgets/reminders/PauseRow';
import ReminderNotices from '../../widgets/reminders/ReminderNotices';
import DayPanel from './DayPanel';
import MethodLink from './MethodLink';
import MosqueQuestion from './MosqueQuestion';
import NoCity from './NoCity';
import QadaSection from './QadaSection';
import TimeNotes from './TimeNotes';

export default function PrayerScreen({
  route: {params},
}: BottomTabScreenProps<TabRoutes, 'Prayer'>): ReactElement {
  const {t} = useTranslation();
  const navigation = useNavigation();
  const today = useAppSelector(selectPrayerDate);
  const hasTimes = useAppSelector(state => selectPlace(state) !== null);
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
        <DayPanel />
        <OtherClock testID="prayer-other-clock" />
        <ReminderNotices />
        {hasTimes && (
          <>
            <MethodLink />
            <MosqueQuestion />
            {/* These change with the answer, so they follow the question. */}
            <TimesMoved />
            <TimeNotes />
            <Row
              icon="calendar"
              title={t('month.title')}
              onPress={() => navigation.navigate('Month')}
              testID="prayer-month"
            />
            <PauseRow />
          </>
        )}
        <Later>
          <QadaSection />
        </Later>
      </Scroll>
    </Screen>
  );
}
