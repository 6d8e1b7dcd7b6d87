import {useState, type ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import Button from '../../components/Button';
import Card from '../../components/Card';
import IconButton from '../../components/IconButton';
import Question from '../../components/Question';
import Stack from '../../components/Stack';
import {useAppDispatch, useAppSelector} from '../../hooks/store';
import {findOwnPhrase, type Phrase} from '../../model/dhikr';
import {removePhrase} from '../../store/actions/dhikr';
import {phraseChanged} from '../../store/events';
import PhraseField from './PhraseField';
import PhraseRow from './PhraseRow';

interface Props {
  phrase: string;
  onChoose(phrase: Phrase): void;
}

/** One of the user's own phrases, which can be chosen, corrected or removed. */
export default function OwnPhrase({phrase, onChoose}: Props): ReactElement {
  const {t} = useTranslation();
  const dispatch = useAppDispatch();
  const own = useAppSelector(state => state.phrases);
  const others = own.filter(each => each !== phrase);
  const [draft, setDraft] = useState<string | null>(null);
  const [removing, setRemoving] = useState(false);
  return (
    <>
      <Stack row gap="sm">
        <Stack fill>
          <PhraseRow
            phrase={{phrase, phraseId: null}}
            onChoose={onChoose}
            testID="dhikr-own"
          />
        </Stack>
        <IconButton
          icon="pencil"
          label={t('dhikr.edit', {phrase})}
          aria-expanded={draft !== null}
          onPress={() => {
            setDraft(draft === null ? phrase : null);
            setRemoving(false);
          }}
          testID="dhikr-edit"
        />
      </Stack>
      {draft !== null && (
        <Card fill="soft" snug>
          <PhraseField
            label={t('dhikr.correct')}
            action={t('common.save')}
            value={draft}
            objection={to =>
              to !== phrase && !!findOwnPhrase(others, to) && 'twice'
            }
            onType={setDraft}
            onDone={to => {
              setDraft(null);
              dispatch(phraseChanged({from: phrase, to}));
            }}
            testIDs={['dhikr-edit-phrase', 'dhikr-edit-save']}
          />
          {removing ? (
            <Question
              text={t('dhikr.removeText')}
              confirm={t('dhikr.remove')}
              onConfirm={() => dispatch(removePhrase(phrase))}
              onCancel={() => setRemoving(false)}
            />
          ) : (
            <Button
              kind="link"
              label={t('dhikr.remove')}
              onPress={() => setRemoving(true)}
              testID="dhikr-remove"
            />
          )}
        </Card>
      )}
    </>
  );
}
