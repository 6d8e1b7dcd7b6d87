import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import AppText from '../../components/AppText';
import CheckRow from '../../components/CheckRow';
import LockMark from '../../components/LockMark';
import Row from '../../components/Row';
import {PATHS} from '../../content';
import {useAppDispatch, useAppSelector} from '../../hooks/store';
import {useAccess} from '../../hooks/useAccess';
import {useOpenPath} from '../../hooks/useOpenPath';
import type {Path} from '../../model/content';
import {
  bestFitFirst,
  closingDate,
  dayToPickUp,
  isPathOver,
} from '../../model/paths';
import {markPathDay} from '../../store/actions/paths';
import {
  selectActivePath,
  selectActiveProgress,
  selectToday,
} from '../../store/selectors/records';
import {selectStepOn} from '../../store/selectors/today';
import PathClosing from '../../widgets/paths/PathClosing';
import {lookOf} from '../../widgets/paths/pathLook';
import PickUp from '../../widgets/paths/PickUp';
import StepWords from './StepWords';

export default function PathStep(): ReactElement {
  const {t} = useTranslation();
  const dispatch = useAppDispatch();
  const openPath = useOpenPath();
  const {locked} = useAccess();
  const today = useAppSelector(selectToday);
  const intentions = useAppSelector(state => state.profile.intentions);
  const active = useAppSelector(selectActivePath);
  const progress = useAppSelector(selectActiveProgress);
  const step = useAppSelector(state => selectStepOn(state, today));

  const rowFor = (
    path: Path,
    title: string,
    detail: string,
    testID?: string,
  ): ReactElement => (
    <Row
      icon={lookOf(path.id).icon}
      title={title}
      detail={detail}
      end={locked(path) ? <LockMark /> : undefined}
      onPress={() => openPath(path)}
      testID={testID}
    />
  );

  if (!active || !progress) {
    const ranked = bestFitFirst(PATHS, intentions);
    const [best] = ranked;
    const free = locked(best) && ranked.find(path => !locked(path));
    return (
      <>
        {rowFor(
          best,
          t('today.tryPath', {path: best.title}),
          best.theme,
          'today-path',
        )}
        {free &&
          rowFor(free, t('today.tryFreePath', {path: free.title}), free.theme)}
      </>
    );
  }

  const done = !!step && progress.completedDays.includes(step.dayIndex);
  return (
    <>
      {!step &&
        rowFor(
          active,
          active.title,
          t('paths.daysDone', {done: progress.completedDays.length}),
          'today-path',
        )}
      {!locked(active) && <PickUp path={active} quiet={done} />}
      {step && dayToPickUp(progress, today) && (
        <AppText variant="eyebrow" tone="brand" centred>
          {t('today.orGoOn', {day: step.dayIndex})}
        </AppText>
      )}
      {step &&
        rowFor(
          active,
          step.title,
          t('today.pathDay', {path: active.title, day: step.dayIndex}),
          'today-path',
        )}
      {step && (
        <CheckRow
          title={step.task}
          detail={t(done ? 'common.done' : 'path.markDone')}
          checked={done}
          onPress={() => dispatch(markPathDay(active.id, step.dayIndex, !done))}
          testID="today-path-done"
        />
      )}
      <StepWords
        key={`${active.id} ${progress.startDate}`}
        pathId={active.id}
        day={step?.dayIndex}
      />
      {isPathOver(progress, today) && (
        <PathClosing
          path={active}
          progress={progress}
          brief={today !== closingDate(progress)}
        />
      )}
    </>
  );
}
