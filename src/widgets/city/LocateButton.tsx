import {useEffect, useRef, useState, type ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import Button from '../../components/Button';
import Question from '../../components/Question';
import {useAppSelector} from '../../hooks/store';
import {useServices} from '../../hooks/useServices';
import {formatNumber} from '../../i18n/format';
import type {City} from '../../model/prayers';
import {offsetAt} from '../../model/zone';

interface Nearest {
  city: City;
  km: number;
}

interface Props {
  nearestCity(
    lat: number,
    lng: number,
    onPhoneClock: (tz: string) => boolean,
  ): Nearest;
  onFound(city: City): void;
  onProblem(message: string | null): void;
}

const NEAR_ENOUGH_KM = 50;

export default function LocateButton({
  nearestCity,
  onFound,
  onProblem,
}: Props): ReactElement {
  const {t} = useTranslation();
  const {locator} = useServices();
  const {now, zone} = useAppSelector(state => state.clock);
  const onPhoneClock = (tz: string): boolean =>
    offsetAt(now, tz) === offsetAt(now, zone);
  const [busy, setBusy] = useState(false);
  const [distant, setDistant] = useState<Nearest | null>(null);
  // A slow fix must not replace a city that the user has meanwhile searched for.
  const shown = useRef(true);
  useEffect(() => {
    shown.current = true;
    return () => {
      shown.current = false;
    };
  }, []);

  async function locate(): Promise<void> {
    onProblem(null);
    setDistant(null);
    setBusy(true);
    const fix = await locator.locate();
    setBusy(false);
    if (!shown.current) {
      return;
    }
    if (fix.status !== 'found') {
      return onProblem(t(`city.location.${fix.status}`));
    }
    const nearest = nearestCity(fix.lat, fix.lng, onPhoneClock);
    return nearest.km > NEAR_ENOUGH_KM || !onPhoneClock(nearest.city.tz)
      ? setDistant(nearest)
      : onFound(nearest.city);
  }

  return (
    <>
      <Button
        kind="quiet"
        icon="locate"
        label={t('city.locate')}
        busy={busy}
        onPress={locate}
        testID="city-locate"
      />
      {distant && (
        <Question
          text={t(
            onPhoneClock(distant.city.tz) ? 'city.distant' : 'city.otherClock',
            {
              city: distant.city.name,
              country: distant.city.countryName,
              km: formatNumber(Math.round(distant.km)),
            },
          )}
          confirm={t('city.distantAccept')}
          onConfirm={() => {
            setDistant(null);
            onFound(distant.city);
          }}
          onCancel={() => setDistant(null)}
        />
      )}
    </>
  );
}
