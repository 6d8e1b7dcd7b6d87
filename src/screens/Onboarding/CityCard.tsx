import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import CheckRow from '../../components/CheckRow';
import {useAppSelector} from '../../hooks/store';
import CitySearch from '../../widgets/city/CitySearch';
import CityTimetable from '../../widgets/prayer/CityTimetable';
import type {CardProps} from './types';

export default function CityCard({
  answers: {city, method},
  onAnswer,
}: CardProps): ReactElement {
  const {t} = useTranslation();
  const chosenThere = useAppSelector(
    state => city && state.profile.methods[city.country],
  );
  const forget = (): void => onAnswer({city: undefined});
  return city ? (
    <>
      <CheckRow
        icon="pin"
        title={city.name}
        detail={t('onboarding.city.another')}
        checked
        onPress={forget}
        testID="onboarding-city"
      />
      <CityTimetable
        place={city}
        method={method ?? chosenThere}
        onChoose={chosen => onAnswer({method: chosen})}
      />
    </>
  ) : (
    <CitySearch
      onPick={picked => onAnswer({city: picked, method: undefined})}
    />
  );
}
