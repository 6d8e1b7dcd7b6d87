import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import Notice from '../../components/Notice';
import {useAppSelector} from '../../hooks/store';
import {formatDate} from '../../i18n/format';
import {areLoaded, selectToday} from '../../store/selectors/records';
import {selectQuestionOn} from '../../store/selectors/today';
import EveningNote from '../../widgets/notes/EveningNote';
import NoteCard from '../../widgets/notes/NoteCard';
import type {EveningState} from './useEvening';

/** The evening's notes, or by day a word that they are to come. */
export default function Evening({
  date,
  onWrite,
}: EveningState): ReactElement | null {
  const {t} = useTranslation();
  const today = useAppSelector(selectToday);
  const question = useAppSelector(state =>
    selectQuestionOn(state, date ?? today),
  );
  const writable = useAppSelector(state => areLoaded(state, `logs/${date}`));
  if (!date) {
    return (
      <Notice
        icon="isha"
        text={t(question ? 'evening.laterWithQuestion' : 'evening.later')}
        testID="evening-later"
      />
    );
  }
  return writable ? (
    <NoteCard
      title={
        date === today
          ? t('evening.title')
          : t('evening.titleOn', {date: formatDate(date)})
      }
      icon="isha"
      testID="evening-card">
      {question ? (
        <EveningNote
          date={date}
          question={question}
          label={question}
          onWrite={onWrite}
          testID="evening-answer"
        />
      ) : null}
      <EveningNote
        date={date}
        label={t('evening.gratitude')}
        onWrite={onWrite}
        testID="evening-gratitude"
      />
    </NoteCard>
  ) : null;
}
