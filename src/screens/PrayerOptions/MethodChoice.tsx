import {useState, type ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import CheckRow from '../../components/CheckRow';
import Section from '../../components/Section';
import Stack from '../../components/Stack';
import SwitchRow from '../../components/SwitchRow';
import {useAppDispatch, useAppSelector} from '../../hooks/store';
import {METHODS, type Method} from '../../model/prayers';
import {selectEuropeFit} from '../../store/selectors/prayer';
import {methodChosen, preferencesChanged} from '../../store/slices/profile';
import EuropeCalendarDialog from '../../widgets/prayer/EuropeCalendarDialog';

export default function MethodChoice(): ReactElement {
  const {t} = useTranslation();
  const dispatch = useAppDispatch();
  const method = useAppSelector(state => state.profile.method);
  const europeCalendar = useAppSelector(state => state.profile.europeCalendar);
  const hanafiAsr = useAppSelector(state => state.profile.hanafiAsr);
  const fit = useAppSelector(selectEuropeFit);
  const [asking, setAsking] = useState(false);

  function choose(chosen: Method): void {
    dispatch(methodChosen(chosen));
    setAsking(chosen === 'diyanet' && fit !== 'none' && !europeCalendar);
  }

  return (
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
          detail={t(fit === 'unchecked' ? 'europe.unchecked' : 'europe.detail')}
          on={europeCalendar}
          onSwitch={on => dispatch(preferencesChanged({europeCalendar: on}))}
          testID="option-europe"
        />
      )}
      <SwitchRow
        title={t('options.hanafi')}
        detail={t('options.hanafiDetail')}
        on={hanafiAsr}
        onSwitch={on => dispatch(preferencesChanged({hanafiAsr: on}))}
        testID="option-hanafi"
      />
      {asking && <EuropeCalendarDialog onClose={() => setAsking(false)} />}
    </Section>
  );
}
