import {useState, type ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import AppText from '../../components/AppText';
import Field from '../../components/Field';
import Notice from '../../components/Notice';
import Pending from '../../components/Pending';
import Row from '../../components/Row';
import Stack from '../../components/Stack';
import {useAppSelector} from '../../hooks/store';
import {useLoaded} from '../../hooks/useLoaded';
import type {City} from '../../model/prayers';
import LocateButton from './LocateButton';

type CityList = typeof import('../../content/cities');

const loadCities = (): Promise<CityList> => import('../../content/cities');

const MOST_RESULTS = 12;

const whereIs = ({region, countryName}: City): string =>
  [region, countryName].filter(Boolean).join(', ');

export default function CitySearch({
  onPick,
}: {
  onPick(city: City): void;
}): ReactElement {
  const {t} = useTranslation();
  const zone = useAppSelector(state => state.clock.zone);
  const {value: cities, failed, retry} = useLoaded(loadCities);
  const [query, setQuery] = useState('');
  const [problem, setProblem] = useState<string | null>(null);
  const searching = query.trim() !== '';
  const results = searching
    ? cities?.searchCities(query, MOST_RESULTS, zone)
    : cities?.suggestedCities(zone);

  return (
    <Stack gap="md">
      <Field
        search
        label={t('city.search')}
        value={query}
        onChangeText={setQuery}
        testID="city-search"
      />
      {cities && !searching && (
        <LocateButton
          nearestCity={cities.nearestCity}
          onFound={onPick}
          onProblem={setProblem}
        />
      )}
      {problem && <Notice alert text={problem} />}
      {!results && (
        <Pending failed={failed} message={t('city.listFailed')} retry={retry} />
      )}
      {searching && results?.length === 0 && (
        <Notice alert icon="search" text={t('city.noMatch')} />
      )}
      {!searching && !!results?.length && (
        <AppText variant="eyebrow" tone="muted">
          {t('city.suggested')}
        </AppText>
      )}
      <Stack gap="sm">
        {results?.map((city, place) => (
          // Keyed by place, so that a keystroke rewrites rows instead of mounting them.
          <Row
            key={place}
            title={city.name}
            detail={whereIs(city)}
            onPress={() => onPick(city)}
            testID="city-result"
          />
        ))}
      </Stack>
    </Stack>
  );
}
