import type {NativeStackScreenProps} from '@react-navigation/native-stack';
import type {ReactElement} from 'react';
import AppText from '../../components/AppText';
import Badge from '../../components/Badge';
import Card from '../../components/Card';
import Stack from '../../components/Stack';
import SubPage from '../../components/SubPage';
import {findPath} from '../../content';
import {useAppSelector} from '../../hooks/store';
import {useAccess} from '../../hooks/useAccess';
import type {StackRoutes} from '../../types/routes';
import LockedState from '../shared/LockedState';
import PathMeter from '../shared/PathMeter';
import {lookOf} from '../shared/pathLook';
import StorageGate from '../shared/StorageGate';
import PathWeek from './PathWeek';
import StartButton from './StartButton';

export default function PathDetailScreen({
  route,
}: NativeStackScreenProps<StackRoutes, 'PathDetail'>): ReactElement | null {
  const {locked} = useAccess();
  const path = findPath(route.params.id);
  const startDate = useAppSelector(
    state => state.paths[route.params.id]?.startDate,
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
        {locked(path) ? (
          <LockedState />
        ) : (
          <PathWeek key={startDate} path={path} />
        )}
      </StorageGate>
    </SubPage>
  );
}
