import {useNavigation} from '@react-navigation/native';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import Row from '../../components/Row';
import Screen from '../../components/Screen';
import Scroll from '../../components/Scroll';
import {useAppSelector} from '../../hooks/store';
import {keysFor} from '../../store/persistence/keys';
import {selectToday} from '../../store/selectors/records';
import DayHero, {useSky} from '../../widgets/header/DayHero';
import StorageGate from '../../widgets/storage/StorageGate';
import DailyCard from './DailyCard';
import Evening from './Evening';
import NextPrayerPanel from './NextPrayerPanel';
import ReminderOffer from './ReminderOffer';
import Steps from './Steps';

export default function TodayScreen(): ReactElement {
  const {t} = useTranslation();
  const navigation = useNavigation();
  const today = useAppSelector(selectToday);
  const eveningFirst = useAppSelector(
    state => state.profile.preferredTime === 'evening',
  );
  return (
    <Screen sky={useSky()}>
      <Scroll hero={<DayHero title={t('today.greeting')} date={today} />}>
        <NextPrayerPanel />
        <StorageGate keys={keysFor(today)} />
        {eveningFirst && <Evening />}
        <DailyCard slot="verseId" />
        <DailyCard slot="duaId" />
        <Steps />
        <DailyCard slot="storyId" />
        {!eveningFirst && <Evening />}
        <ReminderOffer />
        <Row
          icon="calendar"
          title={t('past.title')}
          detail={t('past.invitation')}
          onPress={() => navigation.navigate('PastDays')}
          testID="open-past-days"
        />
      </Scroll>
    </Screen>
  );
}
