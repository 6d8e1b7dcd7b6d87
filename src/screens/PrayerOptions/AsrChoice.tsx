import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import CheckRow from '../../components/CheckRow';
import Section from '../../components/Section';
import Stack from '../../components/Stack';
import {useAppDispatch, useAppSelector} from '../../hooks/store';
import {useClockTime} from '../../hooks/useClockTime';
import {ASR_SCHOOLS} from '../../model/prayers';
import {printedAsr} from '../../model/times';
import {
  selectPlace,
  selectPrayerZone,
  selectTimeSettings,
} from '../../store/selectors/prayer';
import {preferencesChanged} from '../../store/slices/profile';
import {useTimesIf} from '../../widgets/prayer/useTimesIf';

export default function AsrChoice(): ReactElement {
  const {t} = useTranslation();
  const dispatch = useAppDispatch();
  const place = useAppSelector(selectPlace);
  const chosen = useAppSelector(state => state.profile.asr);
  const method = useAppSelector(selectTimeSettings)?.method;
  const timesIf = useTimesIf(place);
  const timeAt = useClockTime(useAppSelector(selectPrayerZone));
  const printed = method && printedAsr(method);
  return (
    <Section
      title={t('prayers.asr')}
      note={
        printed &&
        t(
          `options.asr.prints.${method.startsWith('diyanet') ? 'diyanet' : printed}`,
        )
      }>
      <Stack gap="sm" role="radiogroup" aria-label={t('prayers.asr')}>
        {[null, ...ASR_SCHOOLS].map(asr => {
          const day = timesIf({asr});
          return (
            <CheckRow
              key={asr}
              role="radio"
              title={t(`options.asr.${asr ?? 'printed'}`)}
              detail={
                day &&
                t(
                  asr && asr !== printed
                    ? 'options.asr.leaves'
                    : 'options.todayAt',
                  {time: timeAt(day.times.asr)},
                )
              }
              checked={asr === chosen}
              onPress={() => dispatch(preferencesChanged({asr}))}
              testID={`asr-${asr ?? 'printed'}`}
            />
          );
        })}
      </Stack>
    </Section>
  );
}
