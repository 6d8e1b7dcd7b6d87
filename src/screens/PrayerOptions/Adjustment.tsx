import {useState, type ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import NumberDialog from '../../components/NumberDialog';
import Stepper from '../../components/Stepper';
import {useAppDispatch, useAppSelector} from '../../hooks/store';
import {useClockTime} from '../../hooks/useClockTime';
import {formatSigned} from '../../i18n/format';
import {MINUTE, type Instant} from '../../model/dates';
import {
  MAX_ADJUSTMENT,
  byPrayer,
  type Place,
  type Prayer,
} from '../../model/prayers';
import {adjustPrayer} from '../../store/actions/times';
import {selectChoices} from '../../store/selectors/prayer';
import {useTimesIf} from '../../widgets/prayer/useTimesIf';

interface Props {
  place: Place;
  prayer: Prayer;
}

export default function Adjustment({place, prayer}: Props): ReactElement {
  const {t} = useTranslation();
  const dispatch = useAppDispatch();
  const timesIf = useTimesIf(place);
  const timeAt = useClockTime(place.tz);
  const minutes = useAppSelector(selectChoices).minutes ?? byPrayer(() => 0);
  const [typing, setTyping] = useState(false);

  const timeWith = (by: number): Instant | null =>
    timesIf({minutes: {...minutes, [prayer]: by}})?.times[prayer] ?? null;
  const plain = timeWith(0);
  // Noon, sunset and the neighbouring times stop a move, so a further step would do nothing.
  // With no time today none would, and the minutes wait for its return.
  const [least, most] = [-MAX_ADJUSTMENT, MAX_ADJUSTMENT].map(by =>
    plain === null
      ? minutes[prayer]
      : ((timeWith(by) ?? plain) - plain) / MINUTE,
  );
  const adjust = (by: number): void =>
    dispatch(adjustPrayer(prayer, Math.max(least, Math.min(most, by))));
  const range = {value: minutes[prayer], least, most};
  const name = t(`prayers.${prayer}`);

  return (
    <>
      <Stepper
        {...range}
        label={name}
        detail={timeAt(timeWith(minutes[prayer]))}
        shown={formatSigned(minutes[prayer])}
        onChange={adjust}
        onType={plain === null ? undefined : () => setTyping(true)}
        testID={`adjust-${prayer}`}
      />
      {typing && (
        <NumberDialog
          {...range}
          title={t('options.minutesFor', {name})}
          onSave={adjust}
          onClose={() => setTyping(false)}
        />
      )}
    </>
  );
}
