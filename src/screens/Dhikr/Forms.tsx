import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import Pill from '../../components/Pill';
import PillGroup from '../../components/PillGroup';
import {useAppDispatch, useAppSelector} from '../../hooks/store';
import {AFTER_PRAYER_FORMS} from '../../model/records';
import {choosePhrase} from '../../store/actions/dhikr';

/** The two reported forms of "After prayer", in place of the targets. */
export default function Forms(): ReactElement {
  const {t} = useTranslation();
  const dispatch = useAppDispatch();
  const current = useAppSelector(state => state.dhikr.phraseId);
  const phrase = t('dhikr.afterPrayer');
  return (
    <PillGroup label={phrase}>
      {AFTER_PRAYER_FORMS.map(phraseId => (
        <Pill
          key={phraseId}
          stretch
          label={t(`dhikr.forms.${phraseId}.short`)}
          chosen={phraseId === current}
          onPress={() =>
            phraseId !== current && dispatch(choosePhrase({phrase, phraseId}))
          }
          testID={`form-${phraseId}`}
        />
      ))}
    </PillGroup>
  );
}
