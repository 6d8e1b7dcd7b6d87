import {useState, type ReactElement} from 'react';
import AppText from '../../components/AppText';
import CheckRow from '../../components/CheckRow';
import Later from '../../components/Later';
import Section from '../../components/Section';
import Stack from '../../components/Stack';
import Stepper from '../../components/Stepper';
import SubPage from '../../components/SubPage';
import SwitchRow from '../../components/SwitchRow';
import {useAppDispatch, useAppSelector} from '../../hooks/store';
import {useHijri} from '../../hooks/useHijri';
import {useStrings} from '../../i18n/strings';
import {
  MAX_ADJUSTMENT,
  METHODS,
  PRAYERS,
  type Method,
} from '../../model/prayers';
import {LIMITS} from '../../model/records';
import {selectEuropeFit} from '../../store/selectors/prayer';
import {selectToday} from '../../store/selectors/records';
import {
  methodChosen,
  preferencesChanged,
  type Preferences,
} from '../../store/slices/profile';
import EuropeCalendarDialog from '../shared/EuropeCalendarDialog';

const signed = (value: number): string =>
  value > 0 ? `+${value}` : String(value).replace('-', '−');

export default function PrayerOptionsScreen(): ReactElement {
  const t = useStrings();
  const dispatch = useAppDispatch();
  const {method, europeCalendar, hanafiAsr, adjustments, hijriShift} =
    useAppSelector(state => state.profile);
  const fit = useAppSelector(selectEuropeFit);
  const hijri = useHijri(useAppSelector(selectToday));
  const [asking, setAsking] = useState(false);
  const change = (preferences: Partial<Preferences>): unknown =>
    dispatch(preferencesChanged(preferences));

  function choose(chosen: Method): void {
    dispatch(methodChosen(chosen));
    setAsking(chosen === 'diyanet' && fit !== 'none' && !europeCalendar);
  }

  return (
    <SubPage title={t('options.title')}>
      <Section title={t('options.method')}>
        <Stack gap="sm" role="radiogroup" aria-label={t('options.method')}>
          {METHODS.map(each => (
            <CheckRow
              key={each}
              role="radio"
              title={t(`options.methods.${each}.name`)}
              detail={t(`options.methods.${each}.detail`)}
              checked={each === method}
              onPress={() => choose(each)}
              testID={`method-${each}`}
            />
          ))}
        </Stack>
        {method === 'diyanet' && fit !== 'none' && (
          <SwitchRow
            title={t('europe.title')}
            detail={t(
              fit === 'unchecked' ? 'europe.unchecked' : 'europe.detail',
            )}
            on={europeCalendar}
            onSwitch={on => change({europeCalendar: on})}
            testID="option-europe"
          />
        )}
        <SwitchRow
          title={t('options.hanafi')}
          detail={t('options.hanafiDetail')}
          on={hanafiAsr}
          onSwitch={on => change({hanafiAsr: on})}
          testID="option-hanafi"
        />
      </Section>
      <Section title={t('options.minutes')} note={t('options.minutesNote')}>
        {PRAYERS.map(prayer => (
          <Stepper
            key={prayer}
            label={t(`prayers.${prayer}`)}
            value={adjustments[prayer]}
            shown={signed(adjustments[prayer])}
            least={-MAX_ADJUSTMENT}
            most={MAX_ADJUSTMENT}
            onChange={minutes =>
              change({adjustments: {...adjustments, [prayer]: minutes}})
            }
            testID={`adjust-${prayer}`}
          />
        ))}
      </Section>
      <Later>
        <Section title={t('options.hijri')} note={t('options.hijriNote')}>
          <Stepper
            label={t('options.days')}
            value={hijriShift}
            shown={signed(hijriShift)}
            least={-LIMITS.hijriShift}
            most={LIMITS.hijriShift}
            onChange={days => change({hijriShift: days})}
            testID="hijri-shift"
          />
          {hijri && (
            <AppText variant="small" tone="heading" centred>
              {t('options.hijriToday', {date: hijri})}
            </AppText>
          )}
        </Section>
      </Later>
      {asking && <EuropeCalendarDialog onClose={() => setAsking(false)} />}
    </SubPage>
  );
}
