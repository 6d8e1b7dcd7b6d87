import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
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
    <PillGroup
      label={phrase}
      options={AFTER_PRAYER_FORMS}
      chosen={current}
      labelOf={form => t(`dhikr.forms.${form}.short`)}
      onChoose={phraseId =>
        phraseId !== current && dispatch(choosePhrase({phrase, phraseId}))
      }
      testID="form"
    />
  );
}
