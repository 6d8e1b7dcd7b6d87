import {memo, type ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import AppText from '../../components/AppText';
import CheckRow from '../../components/CheckRow';
import Stack from '../../components/Stack';
import {PHRASE_IDS, getItem} from '../../content';
import {useAppSelector} from '../../hooks/store';

interface Props {
  onChoose(phrase: string, phraseId: string | null): void;
}

function PhraseList({onChoose}: Props): ReactElement {
  const {t} = useTranslation();
  const current = useAppSelector(state => state.dhikr);
  const recent = useAppSelector(state => state.phrases);
  return (
    <Stack gap="sm" role="radiogroup" aria-label={t('dhikr.phrases')}>
      {recent.map(phrase => (
        <CheckRow
          key={phrase}
          role="radio"
          title={phrase}
          detail={t('dhikr.recent')}
          checked={current.phraseId === null && current.phrase === phrase}
          onPress={() => onChoose(phrase, null)}
        />
      ))}
      {PHRASE_IDS.map(getItem).map(({id, title, meaning, source}) => (
        <CheckRow
          key={id}
          role="radio"
          title={title}
          detail={meaning}
          checked={current.phraseId === id}
          onPress={() => onChoose(title, id)}
          testID={id}>
          <AppText variant="caption" tone="brand">
            {source}
          </AppText>
        </CheckRow>
      ))}
    </Stack>
  );
}

export default memo(PhraseList);
