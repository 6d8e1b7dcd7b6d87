import {useNavigation} from '@react-navigation/native';
import {useState, type ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import SubPage from '../../components/SubPage';
import {useAppDispatch} from '../../hooks/store';
import type {City} from '../../model/prayers';
import {chooseCity} from '../../store/actions/city';
import CitySearch from '../../widgets/city/CitySearch';
import EuropeCalendarDialog from '../../widgets/prayer/EuropeCalendarDialog';

export default function CityPickerScreen(): ReactElement {
  const {t} = useTranslation();
  const dispatch = useAppDispatch();
  const navigation = useNavigation();
  const [asking, setAsking] = useState(false);

  function pick(city: City): void {
    const {offerEuropeCalendar} = dispatch(chooseCity(city));
    return offerEuropeCalendar ? setAsking(true) : navigation.goBack();
  }

  return (
    <SubPage title={t('city.choose')}>
      <CitySearch onPick={pick} />
      {asking && (
        <EuropeCalendarDialog
          onClose={() => {
            setAsking(false);
            navigation.goBack();
          }}
        />
      )}
    </SubPage>
  );
}
