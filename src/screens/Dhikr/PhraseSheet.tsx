import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import Sheet from '../../components/Sheet';
import Stack from '../../components/Stack';
import {PHRASE_IDS, getItem} from '../../content';
import {useAppSelector} from '../../hooks/store';
import {AFTER_PRAYER} from '../../model/afterPrayer';
import {findOwnPhrase, type Phrase} from '../../model/dhikr';
import {AFTER_PRAYER_FORMS, LIMITS} from '../../model/records';
import StorageGate from '../../widgets/storage/StorageGate';
import OwnPhrase from './OwnPhrase';
import PhraseField from './PhraseField';
import PhraseRow from './PhraseRow';

interface Props {
  /** Held by the caller, so that closing the sheet loses nothing. */
  typed: string;
  onType(text: string): void;
  onChoose(phrase: Phrase): void;
  onClose(): void;
}

export default function PhraseSheet({
  typed,
  onType,
  onChoose,
  onClose,
}: Props): ReactElement {
  const {t} = useTranslation();
  const own = useAppSelector(state => state.phrases);
  const usual = useAppSelector(state => state.profile.afterPrayer);
  return (
    <Sheet title={t('dhikr.phrases')} onClose={onClose}>
      <Stack gap="sm">
        {[...new Set([usual, ...AFTER_PRAYER_FORMS])].map(phraseId => (
          <PhraseRow
            key={phraseId}
            phrase={{phrase: t('dhikr.afterPrayer'), phraseId}}
            detail={t(`dhikr.forms.${phraseId}.detail`)}
            source={AFTER_PRAYER[phraseId].source}
            onChoose={onChoose}
            testID={
              phraseId === usual ? 'dhikr-after-prayer' : 'dhikr-other-form'
            }
          />
        ))}
      </Stack>
      <StorageGate keys={['phrases', 'targets']}>
        {own.length > 0 && (
          <Stack gap="sm">
            {own.map(phrase => (
              <OwnPhrase key={phrase} phrase={phrase} onChoose={onChoose} />
            ))}
          </Stack>
        )}
        <PhraseField
          label={t('dhikr.own')}
          action={t('dhikr.useOwn')}
          value={typed}
          objection={phrase =>
            own.length >= LIMITS.ownPhrases &&
            !findOwnPhrase(own, phrase) &&
            'many'
          }
          onType={onType}
          onDone={phrase => {
            onType('');
            onChoose({
              phrase: findOwnPhrase(own, phrase) ?? phrase,
              phraseId: null,
            });
          }}
          testIDs={['dhikr-own-phrase', 'dhikr-use-phrase']}
        />
      </StorageGate>
      <Stack gap="sm">
        {PHRASE_IDS.map(getItem).map(({id, title, meaning, source}) => (
          <PhraseRow
            key={id}
            phrase={{phrase: title, phraseId: id}}
            detail={meaning}
            source={source}
            onChoose={onChoose}
            testID={id}
          />
        ))}
      </Stack>
    </Sheet>
  );
}
