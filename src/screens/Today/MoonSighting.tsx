import {useState, type ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import AppText from '../../components/AppText';
import Row from '../../components/Row';
import Sheet from '../../components/Sheet';
import {RAMADAN} from '../../content/hijri';
import {useAppSelector} from '../../hooks/store';
import {useHijri} from '../../hooks/useHijri';
import {addDays} from '../../model/dates';
import {selectHijriDay} from '../../store/selectors/prayer';
import HijriShift from '../../widgets/prayer/HijriShift';

/** The moon is looked for as this day of a month ends. */
const SIGHTING_DAY = 29;
const AFTER_MONTH: Partial<Record<number, 'ramadan' | 'eid'>> = {
  [RAMADAN - 1]: 'ramadan',
  [RAMADAN]: 'eid',
};

/** On the days when a sighting decides whether one fasts, the way to move the Hijri date. */
export default function MoonSighting(): ReactElement {
  const {t} = useTranslation();
  const ended = useHijri()(addDays(useAppSelector(selectHijriDay), -1));
  const awaited =
    ended && ended.day >= SIGHTING_DAY && AFTER_MONTH[ended.month];
  const [moving, setMoving] = useState(false);
  return (
    <>
      {awaited && (
        <Row
          icon="isha"
          title={t(`sighting.${awaited}`)}
          detail={t('sighting.move')}
          onPress={() => setMoving(true)}
          testID="today-sighting"
        />
      )}
      {moving && (
        <Sheet title={t('options.hijri')} onClose={() => setMoving(false)}>
          <AppText variant="small" tone="muted">
            {t('options.hijriNote')}
          </AppText>
          <HijriShift />
        </Sheet>
      )}
    </>
  );
}
