import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import Button from '../../components/Button';
import CheckRow from '../../components/CheckRow';
import Stack from '../../components/Stack';
import CitySearch, {whereIs} from '../../widgets/city/CitySearch';
import type {CardProps} from './types';

export default function CityCard({
  answers: {city},
  onAnswer,
}: CardProps): ReactElement {
  const {t} = useTranslation();
  const forget = (): void => onAnswer({city: undefined});
  return city ? (
    <Stack gap="sm">
      <CheckRow
        icon="pin"
        title={city.name}
        detail={whereIs(city)}
        checked
        onPress={forget}
      />
      <Button
        kind="link"
        label={t('onboarding.city.another')}
        onPress={forget}
      />
    </Stack>
  ) : (
    <CitySearch onPick={picked => onAnswer({city: picked})} />
  );
}
