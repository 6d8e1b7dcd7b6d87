import {useState, type ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import AlertText from '../../components/AlertText';
import AppText from '../../components/AppText';
import Button from '../../components/Button';
import Field from '../../components/Field';
import Notice from '../../components/Notice';
import Pending from '../../components/Pending';
import Stack from '../../components/Stack';
import {useAppSelector} from '../../hooks/store';
import {useLoaded} from '../../hooks/useLoaded';
import type {City} from '../../model/prayers';
import CityResults from './CityResults';
import LocateButton from './LocateButton';

type CityList = typeof import('../../content/cities');

const loadCities = (): Promise<CityList> => import('../../content/cities');

/** As many as show above a keyboard. */
const FEW = 4;
const MANY = 30;

export default function CitySearch({
  onPick,
}: {
  onPick(city: City): void;
}): ReactElement {
  const {t} = useTranslation();
  const zone = useAppSelector(state => state.clock.zone);
  const {value: cities, failed, retry} = useLoaded(loadCities);
  const [{query, most}, setSearch] = useState({query: '', most: FEW});
  const [problem, setProblem] = useState<string | null>(null);
  const searching = query.trim() !== '';
  const found = searching
    ? cities?.searchCities(query, most + 1, zone)
    : undefined;
  const results = found?.slice(0, most) ?? cities?.suggestedCities(zone);
  const hasMore = most === FEW && found?.length === FEW + 1;
  const noMatch = found?.length === 0;
  const suggesting = !searching && !!results?.length;

  return (
    <Stack gap="md">
      <Field
        search
        label={t('city.search')}
        value={query}
        onChangeText={text => setSearch({query: text, most: FEW})}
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
      {noMatch && (
        <AlertText variant="small" tone="muted">
          {t('city.noMatch')}
        </AlertText>
      )}
      {suggesting && (
        <AppText variant="eyebrow" tone="muted">
          {t('city.suggested')}
        </AppText>
      )}
      {results ? (
        <CityResults cities={results} onPick={onPick} />
      ) : (
        <Pending failed={failed} message={t('city.listFailed')} retry={retry} />
      )}
      {hasMore && (
        <Button
          kind="link"
          label={t('city.more')}
          onPress={() => setSearch(search => ({...search, most: MANY}))}
          testID="city-more"
        />
      )}
    </Stack>
  );
}
