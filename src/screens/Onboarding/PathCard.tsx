import {useState, type ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import CheckRow from '../../components/CheckRow';
import LockMark from '../../components/LockMark';
import Stack from '../../components/Stack';
import {PATHS} from '../../content';
import {useAppSelector} from '../../hooks/store';
import {useAccess} from '../../hooks/useAccess';
import {PATH_LENGTH, type Path} from '../../model/content';
import {bestFitFirst, firstUndoneDay} from '../../model/paths';
import {selectPathUnderWay} from '../../store/selectors/today';
import {lookOf} from '../../widgets/paths/pathLook';
import RestartDialog from '../../widgets/paths/RestartDialog';
import type {CardProps} from './types';

export default function PathCard({answers, onAnswer}: CardProps): ReactElement {
  const {t} = useTranslation();
  const {locked, enter} = useAccess();
  const {intentions} = useAppSelector(state => state.profile);
  const progress = useAppSelector(state => state.paths);
  const underWay = useAppSelector(selectPathUnderWay);
  const [asking, setAsking] = useState<Path | null>(null);
  const ranked = bestFitFirst(PATHS, answers.intentions ?? intentions);
  // The best fit leads, and what can be started at once follows it.
  const paths = new Set([
    ranked[0],
    ...ranked.filter(path => !locked(path)),
    ...ranked,
  ]);

  function detailOf({id, theme}: Path): string {
    const day = id !== underWay && progress[id] && firstUndoneDay(progress[id]);
    return day && day > 1 ? t('path.resume', {day}) : theme;
  }

  function choose(path: Path): void {
    // One with days left is picked up, and only a finished one starts again.
    const wouldReset = progress[path.id]?.completedDays.length === PATH_LENGTH;
    return wouldReset ? setAsking(path) : onAnswer({pathId: path.id});
  }

  return (
    <>
      <Stack
        gap="sm"
        role="radiogroup"
        aria-label={t('onboarding.pathId.title')}>
        {[...paths].map(path => (
          <CheckRow
            key={path.id}
            role="radio"
            icon={lookOf(path.id).icon}
            title={
              path.premium
                ? path.title
                : t('onboarding.pathId.free', {path: path.title})
            }
            detail={detailOf(path)}
            checked={answers.pathId === path.id}
            {...(locked(path) && {end: <LockMark />})}
            onPress={() => enter(path, () => choose(path))}
            testID={`onboarding-path-${path.id}`}
          />
        ))}
      </Stack>
      {asking && (
        <RestartDialog
          path={asking}
          onConfirm={() => onAnswer({pathId: asking.id})}
          onClose={() => setAsking(null)}
        />
      )}
    </>
  );
}
