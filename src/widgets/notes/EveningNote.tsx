import type {ReactElement} from 'react';
import {useAppDispatch, useAppSelector} from '../../hooks/store';
import type {DateKey} from '../../model/dates';
import {LIMITS} from '../../model/records';
import {writeNote} from '../../store/actions/notes';
import NoteField from './NoteField';

interface Props {
  date: DateKey;
  /** The path's question. Without one it is the gratitude note. */
  question?: string;
  label: string;
  onWrite?: () => void;
  testID: string;
}

/** One of a date's two notes, wherever it is shown. */
export default function EveningNote({
  date,
  question,
  ...field
}: Props): ReactElement {
  const dispatch = useAppDispatch();
  const value = useAppSelector(
    state => state.logs[date]?.[question ? 'eveningAnswer' : 'gratitude'],
  );
  return (
    <NoteField
      {...field}
      value={value ?? ''}
      limit={question ? LIMITS.answer : LIMITS.gratitude}
      onChange={text => dispatch(writeNote(date, text, question))}
    />
  );
}
