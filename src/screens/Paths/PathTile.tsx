import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import AppText from '../../components/AppText';
import Badge from '../../components/Badge';
import Card from '../../components/Card';
import LockMark from '../../components/LockMark';
import Stack from '../../components/Stack';
import {useAppSelector} from '../../hooks/store';
import {useAccess} from '../../hooks/useAccess';
import {useOpenPath} from '../../hooks/useOpenPath';
import type {Path} from '../../model/content';
import {radius, space, themedStyles} from '../../theme';
import {lookOf} from '../../widgets/paths/pathLook';
import PathMeter from '../../widgets/paths/PathMeter';

export default function PathTile({path}: {path: Path}): ReactElement {
  const {t} = useTranslation();
  const styles = useStyles();
  const openPath = useOpenPath();
  const {locked} = useAccess();
  const active = useAppSelector(
    state => state.profile.activePathId === path.id,
  );
  const {icon, fill} = lookOf(path.id);
  return (
    <Card
      fill={fill}
      onPress={() => openPath(path)}
      testID={`path-${path.id}`}
      style={[styles.tile, active && styles.active]}>
      <Stack row style={styles.top}>
        <Badge icon={icon} />
        {locked(path) ? (
          <LockMark />
        ) : (
          active && (
            <AppText variant="tab" tone="brand">
              {t('paths.active')}
            </AppText>
          )
        )}
      </Stack>
      <Stack gap="xs" style={styles.words}>
        <AppText variant="strong" tone="heading">
          {path.title}
        </AppText>
        <AppText variant="caption">{path.theme}</AppText>
      </Stack>
      <PathMeter pathId={path.id} />
    </Card>
  );
}

const ROOM_FOR_TWO = 315;

const useStyles = themedStyles(({colors, room}) => ({
  tile: {
    flexGrow: 1,
    flexBasis: room < ROOM_FOR_TWO ? '100%' : '40%',
    padding: space.md,
    borderRadius: radius.card,
    borderWidth: 2,
    borderColor: 'transparent',
  },
  active: {borderColor: colors.accent},
  top: {alignItems: 'flex-start', justifyContent: 'space-between'},
  words: {flexGrow: 1},
}));
