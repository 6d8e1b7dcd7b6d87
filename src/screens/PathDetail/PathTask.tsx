import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import AppText from '../../components/AppText';
import Card from '../../components/Card';
import CheckRow from '../../components/CheckRow';
import Eyebrow from '../../components/Eyebrow';
import {useAppDispatch, useAppSelector} from '../../hooks/store';
import type {PathDay} from '../../model/content';
import {markPathDay} from '../../store/actions/paths';

interface Props {
  pathId: string;
  day: PathDay;
}

export default function PathTask({pathId, day}: Props): ReactElement {
  const {t} = useTranslation();
  const dispatch = useAppDispatch();
  // Undefined until the path is started.
  const done = useAppSelector(state =>
    state.paths[pathId]?.completedDays.includes(day.dayIndex),
  );
  return (
    <Card fill="panel">
      <Eyebrow label={t('path.task')} />
      <AppText tone="heading">{day.task}</AppText>
      {done !== undefined && (
        <CheckRow
          title={t(done ? 'common.done' : 'path.markDone')}
          checked={done}
          onPress={() => dispatch(markPathDay(pathId, day.dayIndex, !done))}
          testID="path-task-done"
        />
      )}
    </Card>
  );
}
