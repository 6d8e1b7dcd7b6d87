import type {NativeStackScreenProps} from '@react-navigation/native-stack';
import {useState, type ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import AppText from '../../components/AppText';
import Badge from '../../components/Badge';
import Card from '../../components/Card';
import Stack from '../../components/Stack';
import SubPage from '../../components/SubPage';
import {findPath} from '../../content';
import {useAppSelector} from '../../hooks/store';
import {useAccess} from '../../hooks/useAccess';
import {PATH_LENGTH} from '../../model/content';
import type {StackRoutes} from '../../types/routes';
import {lookOf} from '../../widgets/paths/pathLook';
import PathMeter from '../../widgets/paths/PathMeter';
import PickUp from '../../widgets/paths/PickUp';
import StartButton from '../../widgets/paths/StartButton';
import StorageGate from '../../widgets/storage/StorageGate';
import LockedPath from './LockedPath';
import PathWeek from './PathWeek';

export default function PathDetailScreen({
  route,
}: NativeStackScreenProps<StackRoutes, 'PathDetail'>): ReactElement | null {
  const {t} = useTranslation();
  const {locked} = useAccess();
  const {id, day} = route.params;
  const startDate = useAppSelector(state => state.paths[id]?.startDate);
  const visit = useAppSelector(state => state.ui.visit);
  const finishedBefore = useAppSelector(
    ({paths, profile}) =>
      profile.activePathId !== id &&
      paths[id]?.completedDays.length === PATH_LENGTH,
  );
  // The page begins afresh, on its day for today, when a week starts and after a long absence.
  const week = `${id} ${startDate} ${visit}`;
  const [firstWeek] = useState(week);
  const path = findPath(id);
  if (!path) {
    return null;
  }
  const {icon, fill} = lookOf(id);
  return (
    <SubPage key={week} steady title={path.title}>
      <StorageGate keys={['paths']}>
        <Card fill={fill}>
          <Stack row gap="md">
            <Badge icon={icon} />
            <AppText fill variant="label" tone="heading">
              {path.theme}
            </AppText>
          </Stack>
          <PathMeter pathId={id} />
          {!locked(path) &&
            (startDate && !finishedBefore ? (
              <PickUp path={path} />
            ) : (
              <StartButton
                path={path}
                kind="main"
                label={t(finishedBefore ? 'path.again' : 'path.start')}
                testID="path-start"
              />
            ))}
        </Card>
        {locked(path) ? (
          <LockedPath pathId={id} />
        ) : (
          <PathWeek
            path={path}
            firstShown={week === firstWeek ? day : undefined}
          />
        )}
      </StorageGate>
    </SubPage>
  );
}
