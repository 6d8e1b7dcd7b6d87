import {useNavigation} from '@react-navigation/native';
import {useRef, type ComponentRef, type ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import Later from '../../components/Later';
import Row from '../../components/Row';
import Screen from '../../components/Screen';
import Scroll, {type Scroller} from '../../components/Scroll';
import {useAppSelector} from '../../hooks/store';
import {useIsRamadan} from '../../hooks/useHijri';
import {keysFor} from '../../store/persistence/keys';
import {selectHijriDay} from '../../store/selectors/prayer';
import {selectToday} from '../../store/selectors/records';
import {space} from '../../theme';
import {useReducedMotion} from '../../theme/useReducedMotion';
import DayHero, {useSky} from '../../widgets/header/DayHero';
import OtherClock from '../../widgets/prayer/OtherClock';
import TimesMoved from '../../widgets/prayer/TimesMoved';
import DailyCard from '../../widgets/scripture/DailyCard';
import StorageGate from '../../widgets/storage/StorageGate';
import Evening from './Evening';
import Glance, {type Part} from './Glance';
import MoonSighting from './MoonSighting';
import NextPrayerPanel from './NextPrayerPanel';
import PremiumEnded from './PremiumEnded';
import ReminderOffer from './ReminderOffer';
import Steps from './Steps';
import StoryCard from './StoryCard';
import {useEvening} from './useEvening';

export default function TodayScreen(): ReactElement {
  const {t} = useTranslation();
  const navigation = useNavigation();
  const today = useAppSelector(selectToday);
  const ramadan = useIsRamadan(useAppSelector(selectHijriDay));
  const evening = useEvening();
  const animated = !useReducedMotion();
  const page = useRef<Scroller>(null);
  const parts = useRef<Partial<Record<Part, ComponentRef<typeof View> | null>>>(
    {},
  );

  const part = (name: Part, child: ReactElement): ReactElement => (
    <View
      ref={view => {
        parts.current[name] = view;
      }}>
      {child}
    </View>
  );
  const jumpTo = (name: Part): void =>
    parts.current[name]?.measure((_, y) =>
      page.current?.scrollTo({y: y - space.md, animated}),
    );
  const eveningPart = part('evening', <Evening {...evening} />);

  return (
    <Screen sky={useSky()}>
      <Scroll
        ref={page}
        steady
        hero={<DayHero title={t('today.greeting')} date={today} />}>
        <NextPrayerPanel />
        {/* A traveller must not fast by the city left behind. */}
        {ramadan && <OtherClock testID="today-other-clock" />}
        <Glance eveningOpen={evening.date !== null} onJump={jumpTo} />
        <StorageGate keys={keysFor(today)} />
        <TimesMoved />
        <MoonSighting />
        <PremiumEnded />
        {evening.leads && eveningPart}
        {part(
          'verse',
          <DailyCard
            date={today}
            slot="verseId"
            label={t('today.verse')}
            testID="today-verse"
          />,
        )}
        <Later>
          {part(
            'dua',
            <DailyCard
              date={today}
              slot="duaId"
              label={t('today.supplication')}
              testID="today-dua"
            />,
          )}
          {part('steps', <Steps />)}
          {part('story', <StoryCard />)}
          {!evening.leads && eveningPart}
          <ReminderOffer />
          <Row
            icon="calendar"
            title={t('past.title')}
            detail={t('past.invitation')}
            onPress={() => navigation.navigate('PastDays')}
            testID="open-past-days"
          />
        </Later>
      </Scroll>
    </Screen>
  );
}
