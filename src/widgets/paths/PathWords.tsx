import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {useAppDispatch, useAppSelector} from '../../hooks/store';
import {LIMITS} from '../../model/records';
import {wordsWritten} from '../../store/slices/paths';
import NoteCard from '../notes/NoteCard';
import NoteField from '../notes/NoteField';
import StorageGate from '../storage/StorageGate';
import EarlierWords from './EarlierWords';

interface Props {
  pathId: string;
  day: number;
  autoFocus?: boolean;
  onWrite?: () => void;
  testID: string;
}

/** The user's own words for a path's day, at any hour. */
export default function PathWords({
  pathId,
  day,
  ...field
}: Props): ReactElement {
  const {t} = useTranslation();
  const dispatch = useAppDispatch();
  const value = useAppSelector(state => state.words[pathId]?.[day - 1]);
  return (
    <StorageGate keys={[`words/${pathId}`]}>
      <NoteCard title={t('path.ownWords')} icon="pencil">
        <NoteField
          {...field}
          label={t('path.wordsFor', {day})}
          value={value ?? ''}
          limit={LIMITS.pathWords}
          onChange={text => dispatch(wordsWritten({pathId, day, text}))}
        />
        <EarlierWords pathId={pathId} day={day} />
      </NoteCard>
    </StorageGate>
  );
}
