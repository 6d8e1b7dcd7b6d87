import type {NativeStackScreenProps} from '@react-navigation/native-stack';
import {useState, type ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import Button from '../../components/Button';
import SubPage from '../../components/SubPage';
import {useAppDispatch, useAppSelector} from '../../hooks/store';
import type {City} from '../../model/prayers';
import {selectChoices} from '../../store/selectors/prayer';
import {cityChosen, methodChosen} from '../../store/slices/profile';
import type {StackRoutes} from '../../types/routes';
import CitySearch from '../../widgets/city/CitySearch';
import CityTimetable from '../../widgets/prayer/CityTimetable';

export default function CityPickerScreen({
  route,
  navigation,
}: NativeStackScreenProps<StackRoutes, 'CityPicker'>): ReactElement {
  const {t} = useTranslation();
  const dispatch = useAppDispatch();
  const {method} = useAppSelector(selectChoices);
  const [picked, setPicked] = useState<City>();

  function pick(city: City): void {
    dispatch(cityChosen(city));
    return route.params?.showTimes ? setPicked(city) : navigation.goBack();
  }

  return picked ? (
    <SubPage key="times" title={picked.name}>
      <CityTimetable
        place={picked}
        method={method}
        onChoose={chosen => dispatch(methodChosen(chosen))}
      />
      <Button
        label={t('common.done')}
        onPress={() => navigation.goBack()}
        testID="city-done"
      />
    </SubPage>
  ) : (
    <SubPage title={t('city.choose')}>
      <CitySearch onPick={pick} />
    </SubPage>
  );
}
