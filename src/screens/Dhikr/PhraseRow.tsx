import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import AppText from '../../components/AppText';
import CheckRow from '../../components/CheckRow';
import {useAppSelector} from '../../hooks/store';
import {formatNumber} from '../../i18n/format';
import {phraseKey, type Phrase} from '../../model/dhikr';

interface Props {
  phrase: Phrase;
  detail?: string;
  source?: string;
  onChoose(phrase: Phrase): void;
  testID: string;
}

export default function PhraseRow({
  phrase,
  detail,
  source,
  onChoose,
  testID,
}: Props): ReactElement {
  const {t} = useTranslation();
  const isThis = (session: Phrase): boolean =>
    session.phraseId === phrase.phraseId &&
    phraseKey(session) === phraseKey(phrase);
  const current = useAppSelector(state => isThis(state.dhikr));
  const waiting = useAppSelector(state => state.paused.find(isThis));
  return (
    <CheckRow
      role="radio"
      title={phrase.phrase}
      detail={detail}
      checked={current}
      onPress={() => onChoose(phrase)}
      testID={testID}>
      {source ? (
        <AppText variant="caption" tone="brand">
          {source}
        </AppText>
      ) : null}
      {waiting && !current && (
        <AppText variant="caption" tone="heading">
          {t('dhikr.resume', {
            counted: formatNumber(waiting.count),
            target: formatNumber(waiting.target),
          })}
        </AppText>
      )}
    </CheckRow>
  );
}
