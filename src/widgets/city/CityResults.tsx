import {useLayoutEffect, useRef, type ReactElement} from 'react';
import Stack from '../../components/Stack';
import type {City} from '../../model/prayers';
import CityRow from './CityRow';

interface Props {
  cities: City[];
  onPick(city: City): void;
}

/** Rows are known by their place, so that a keystroke redraws only those whose city has changed. */
export default function CityResults({cities, onPick}: Props): ReactElement {
  const shown = useRef(cities);
  useLayoutEffect(() => {
    shown.current = cities;
  });
  const pick = (place: number): void => onPick(shown.current[place]);
  return (
    <Stack gap="sm">
      {cities.map(({name, region, countryName}, place) => (
        <CityRow
          key={place}
          place={place}
          name={name}
          where={region ? `${region}, ${countryName}` : countryName}
          onPick={pick}
        />
      ))}
    </Stack>
  );
}
