import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import AppText from '../../components/AppText';
import Stepper from '../../components/Stepper';
import {useAppDispatch, useAppSelector} from '../../hooks/store';
import {useHijriNow} from '../../hooks/useHijri';
import {formatSigned} from '../../i18n/format';
import {LIMITS} from '../../model/records';
import {preferencesChanged} from '../../store/slices/profile';

export default function HijriShift(): ReactElement {
  const {t} = useTranslation();
  const dispatch = useAppDispatch();
  const shift = useAppSelector(state => state.profile.hijriShift);
  const hijri = useHijriNow();
  return (
    <>
      <Stepper
        label={t('options.days')}
        value={shift}
        shown={formatSigned(shift)}
        least={-LIMITS.hijriShift}
        most={LIMITS.hijriShift}
        onChange={hijriShift => dispatch(preferencesChanged({hijriShift}))}
        testID="hijri-shift"
      />
      {hijri && (
        <AppText variant="small" tone="heading" centred>
          {hijri}
        </AppText>
      )}
    </>
  );
}
