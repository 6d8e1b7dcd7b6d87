import type {NativeStackScreenProps} from '@react-navigation/native-stack';
import {memo, type ReactElement} from 'react';
import AppText from '../../components/AppText';
import Badge from '../../components/Badge';
import Card from '../../components/Card';
import Stack from '../../components/Stack';
import SubPage from '../../components/SubPage';
import {findPath} from '../../content';
import {useAppSelector} from '../../hooks/store';
import {useAccess} from '../../hooks/useAccess';
import {isPathOver} from '../../model/paths';
import type {StackRoutes} from '../../types/routes';
import LockedState from '../../widgets/premium/LockedState';
import PathMeter from '../../widgets/paths/PathMeter';
import {lookOf} from '../../widgets/paths/pathLook';
import StorageGate from '../../widgets/storage/StorageGate';
import PathWeek from './PathWeek';
import StartButton from './StartButton';

const PathPage = memo(function Page({id}: {id: string}): ReactElement | null {
  const {locked} = useAccess();
  const path = findPath(id);
  // The day to open on is chosen afresh when a week starts, and when it ends.
  const stage = useAppSelector(
    ({paths: {[id]: progress}, clock}) =>
      progress && `${progress.startDate} ${isPathOver(progress, clock.today)}`,
  );
  if (!path) {
    return null;
  }
  const {icon, fill} = lookOf(path.id);
  return (
    <SubPage title={path.title}>
      <StorageGate keys={['paths']}>
        <Card fill={fill}>
          <Stack row gap="md">
            <Badge icon={icon} />
            <AppText fill variant="label" tone="heading">
              {path.theme}
            </AppText>
          </Stack>
          <PathMeter pathId={path.id} />
          {!locked(path) && <StartButton path={path} />}
        </Card>
        {locked(path) ? <LockedState /> : <PathWeek key={stage} path={path} />}
      </StorageGate>
    </SubPage>
  );
});

/** A page that was mounted ahead gets a new route as it opens, which need not redraw it. */
export default function PathDetailScreen({
  route,
}: NativeStackScreenProps<StackRoutes, 'PathDetail'>): ReactElement {
  return <PathPage key={route.params.id} id={route.params.id} />;
}
