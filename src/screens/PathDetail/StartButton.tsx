import {useState, type ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet} from 'react-native';
import AppText from '../../components/AppText';
import Button from '../../components/Button';
import Stack from '../../components/Stack';
import {useAppDispatch, useAppSelector} from '../../hooks/store';
import type {Path} from '../../model/content';
import {isPathOver} from '../../model/paths';
import {resumePath, startPath} from '../../store/actions/paths';
import {selectToday} from '../../store/selectors/records';
import {space} from '../../theme';
import RestartDialog from '../../widgets/paths/RestartDialog';

export default function StartButton({path}: {path: Path}): ReactElement {
  const {t} = useTranslation();
  const dispatch = useAppDispatch();
  const today = useAppSelector(selectToday);
  const progress = useAppSelector(state => state.paths[path.id]);
  const active = useAppSelector(
    state => state.profile.activePathId === path.id,
  );
  const [asking, setAsking] = useState(false);
  const start = (): void => dispatch(startPath(path.id));
  // Restarting also closes the days that have opened, so that too is asked about.
  const hasProgress =
    progress &&
    (progress.completedDays.length > 0 ||
      (active && progress.startDate !== today));
  if (active && !hasProgress) {
    return (
      <AppText variant="small" tone="brand" centred aria-live="polite">
        {t('path.started')}
      </AppText>
    );
  }
  return (
    <Stack gap="xs" style={progress && styles.tucked}>
      {progress && !active && !isPathOver(progress, today) && (
        <Button
          label={t('path.resume')}
          onPress={() => dispatch(resumePath(path.id))}
          testID="path-resume"
        />
      )}
      <Button
        kind={progress ? 'link' : 'main'}
        label={t(progress ? 'path.restart' : 'path.start')}
        onPress={hasProgress ? () => setAsking(true) : start}
        testID="path-start"
      />
      {asking && (
        <RestartDialog
          path={path}
          onConfirm={start}
          onClose={() => setAsking(false)}
        />
      )}
    </Stack>
  );
}

const styles = StyleSheet.create({tucked: {marginBottom: -space.md}});
