import {useNavigation} from '@react-navigation/native';
import {memo, type ReactElement, type Ref} from 'react';
import {useTranslation} from 'react-i18next';
import Button from '../../components/Button';
import Card from '../../components/Card';
import EmptyState from '../../components/EmptyState';
import Screen from '../../components/Screen';
import Scroll, {type Scroller} from '../../components/Scroll';
import {useAppSelector} from '../../hooks/store';
import {selectPrayerDate, selectTimesOn} from '../../store/selectors/prayer';
import DayHero, {useSky} from '../../widgets/header/DayHero';
import LastNightsIsha from './LastNightsIsha';
import Marks from './Marks';
import MethodLink from './MethodLink';
import NextPrayerCard from './NextPrayerCard';
import Qada from './Qada';
import TimeNotes from './TimeNotes';
import TimeStrip from './TimeStrip';

function PrayerPage({ref}: {ref: Ref<Scroller>}): ReactElement {
  const {t} = useTranslation();
  const navigation = useNavigation();
  const date = useAppSelector(selectPrayerDate);
  const hasTimes = useAppSelector(state => !!selectTimesOn(state, date));
  const city = useAppSelector(state => state.profile.place?.name);
  return (
    <Screen sky={useSky()}>
      <Scroll
        ref={ref}
        hero={
          <DayHero
            title={t('prayer.title')}
            date={date}
            cityTestID={hasTimes ? 'prayer-city' : undefined}
          />
        }>
        {hasTimes ? (
          <>
            <TimeStrip date={date} />
            <NextPrayerCard />
          </>
        ) : (
          <Card fill="panel" lifted>
            <EmptyState
              icon="pin"
              title={t('prayer.noCity')}
              text={
                city ? t('city.unknownZone', {city}) : t('prayer.noCityText')
              }>
              <Button
                label={t('city.find')}
                onPress={() => navigation.navigate('CityPicker')}
                testID="prayer-city"
              />
            </EmptyState>
          </Card>
        )}
        <LastNightsIsha />
        <TimeNotes date={date} />
        <Marks />
        {hasTimes && <MethodLink />}
        <Qada />
      </Scroll>
    </Screen>
  );
}

export default memo(PrayerPage);
