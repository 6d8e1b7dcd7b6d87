import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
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
        <PillGroup
          label={t('settings.textSize')}
          options={TEXT_SCALES}
          chosen={chosen.textScale}
          labelOf={String}
          spokenOf={step => t('settings.textSizeStep', {step})}
          onChoose={textScale => dispatch(preferencesChanged({textScale}))}
          testID="text-size"
        />
      </Section>
      <Section title={t('settings.theme')}>
        <PillGroup
          label={t('settings.theme')}
          options={THEME_CHOICES}
          chosen={chosen.theme}
          labelOf={theme => t(`settings.themes.${theme}`)}
          onChoose={theme => dispatch(preferencesChanged({theme}))}
          testID="theme"
        />
      </Section>
    </>
  );
}
