import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import Pill from '../../components/Pill';
import PillGroup from '../../components/PillGroup';
import Section from '../../components/Section';
import {useAppDispatch, useAppSelector} from '../../hooks/store';
import {TEXT_SCALES, THEME_CHOICES} from '../../model/records';
import {preferencesChanged} from '../../store/slices/profile';

export default function Appearance(): ReactElement {
  const {t} = useTranslation();
  const dispatch = useAppDispatch();
  const chosen = useAppSelector(state => state.profile);
  return (
    <>
      <Section title={t('settings.textSize')}>
        <PillGroup label={t('settings.textSize')}>
          {TEXT_SCALES.map(textScale => (
            <Pill
              key={textScale}
              stretch
              label={String(textScale)}
              aria-label={t('settings.textSizeStep', {step: textScale})}
              chosen={textScale === chosen.textScale}
              onPress={() => dispatch(preferencesChanged({textScale}))}
              testID={`text-size-${textScale}`}
            />
          ))}
        </PillGroup>
      </Section>
      <Section title={t('settings.theme')}>
        <PillGroup label={t('settings.theme')}>
          {THEME_CHOICES.map(theme => (
            <Pill
              key={theme}
              stretch
              label={t(`settings.themes.${theme}`)}
              chosen={theme === chosen.theme}
              onPress={() => dispatch(preferencesChanged({theme}))}
              testID={`theme-${theme}`}
            />
          ))}
        </PillGroup>
      </Section>
    </>
  );
}
