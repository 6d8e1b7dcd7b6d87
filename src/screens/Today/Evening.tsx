import {useState, type ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import AppText from '../../components/AppText';
import Card from '../../components/Card';
import Eyebrow from '../../components/Eyebrow';
import {useAppDispatch, useAppSelector} from '../../hooks/store';
import {useServices} from '../../hooks/useServices';
import {formatDate} from '../../i18n/format';
import type {DateKey} from '../../model/dates';
import {eveningDate, type Writing} from '../../model/dayParts';
import {LIMITS} from '../../model/records';
import {areLoaded, selectToday} from '../../store/selectors/records';
import {selectQuestionOn} from '../../store/selectors/today';
import {answerWritten, gratitudeWritten} from '../../store/slices/logs';
import NoteField from './NoteField';

/** Appears at 18:00, and stays past midnight for as long as someone is writing in it. */
export default function Evening(): ReactElement | null {
  const {clock} = useServices();
  const [writing, setWriting] = useState<Writing | null>(null);
  const date = useAppSelector(state => eveningDate(state.clock, writing));
  const writable = useAppSelector(
    state => date !== null && areLoaded(state, `logs/${date}`),
  );
  return date && writable ? (
    <EveningCard
      date={date}
      onWrite={() => setWriting({date, at: clock.now()})}
    />
  ) : null;
}

function EveningCard({
  date,
  onWrite,
}: {
  date: DateKey;
  onWrite(): void;
}): ReactElement {
  const {t} = useTranslation();
  const dispatch = useAppDispatch();
  const answer = useAppSelector(state => state.logs[date]?.eveningAnswer);
  const gratitude = useAppSelector(state => state.logs[date]?.gratitude);
  const question = useAppSelector(state => selectQuestionOn(state, date));
  const isToday = useAppSelector(selectToday) === date;
  return (
    <Card fill="night" testID="evening-card">
      <Eyebrow
        label={
          isToday
            ? t('evening.title')
            : t('evening.titleOn', {date: formatDate(date)})
        }
        tone="onDeepSoft"
        icon="isha"
      />
      {question && (
        <NoteField
          label={question}
          value={answer ?? ''}
          limit={LIMITS.answer}
          onTouch={onWrite}
          onChange={text => dispatch(answerWritten({date, text, question}))}
          testID="evening-answer"
        />
      )}
      <NoteField
        label={t('evening.gratitude')}
        value={gratitude ?? ''}
        limit={LIMITS.gratitude}
        onTouch={onWrite}
        onChange={text => dispatch(gratitudeWritten({date, text}))}
        testID="evening-gratitude"
      />
      <AppText variant="caption" tone="onDeepSoft">
        {t('evening.kept')}
      </AppText>
    </Card>
  );
}
