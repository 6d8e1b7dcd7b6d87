import {useEffect, useRef, useState, type ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import Button from '../../components/Button';
import Dialog from '../../components/Dialog';
import {useServices} from '../../hooks/useServices';
import {formatNumber} from '../../i18n/format';
import type {City} from '../../model/prayers';

interface Nearest {
  city: City;
  km: number;
}

interface Props {
  nearestCity(lat: number, lng: number): Nearest;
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
  const [busy, setBusy] = useState(false);
  const [distant, setDistant] = useState<Nearest | null>(null);
  // A slow fix must not replace a city that the user has meanwhile searched for.
  const shown = useRef(true);
  useEffect(
    () => () => {
      shown.current = false;
    },
    [],
  );

  async function locate(): Promise<void> {
    onProblem(null);
    setBusy(true);
    const fix = await locator.locate();
    setBusy(false);
    if (!shown.current) {
      return;
    }
    if (fix.status !== 'found') {
      return onProblem(t(`city.location.${fix.status}`));
    }
    const nearest = nearestCity(fix.lat, fix.lng);
    return nearest.km > NEAR_ENOUGH_KM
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
        <Dialog
          title={t('city.distantTitle', {city: distant.city.name})}
          message={t('city.distantText', {
            city: distant.city.name,
            km: formatNumber(Math.round(distant.km)),
          })}
          confirm={t('city.distantAccept')}
          onConfirm={() => {
            setDistant(null);
            onFound(distant.city);
          }}
          onClose={() => setDistant(null)}
        />
      )}
    </>
  );
}
