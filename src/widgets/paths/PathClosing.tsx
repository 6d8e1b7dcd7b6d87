import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet} from 'react-native';
import AppText from '../../components/AppText';
import Button from '../../components/Button';
import Stack from '../../components/Stack';
import {useAccess} from '../../hooks/useAccess';
import {useShowTab} from '../../hooks/useShowTab';
import type {Path} from '../../model/content';
import {firstUndoneDay} from '../../model/paths';
import type {PathProgress} from '../../model/records';
import {space} from '../../theme';
import StartButton from './StartButton';

interface Props {
  path: Path;
  progress: PathProgress;
  /** Only the two ways on, for a path that closed on an earlier day. */
  brief?: boolean;
}

export default function PathClosing({
  path,
  progress,
  brief,
}: Props): ReactElement {
  const {t} = useTranslation();
  const showTab = useShowTab();
  const locked = useAccess().locked(path);
  const whole = !firstUndoneDay(progress);
  return (
    <Stack gap="md" style={!brief && styles.closing}>
      {!brief && (
        <AppText variant="small" centred>
          {t(
            whole
              ? 'path.closingWhole'
              : locked
                ? 'path.closingLocked'
                : 'path.closingOpen',
          )}
        </AppText>
      )}
      <Stack row wrap gap={brief ? undefined : 'sm'}>
        {whole && !locked && (
          <StartButton
            path={path}
            kind={brief ? 'link' : 'quiet'}
            label={t('path.again')}
            testID="path-again"
            stretch
          />
        )}
        <Button
          kind={brief ? 'link' : 'quiet'}
          label={t('path.chooseNew')}
          onPress={() => showTab('Paths')}
          stretch
        />
      </Stack>
    </Stack>
  );
}

const styles = StyleSheet.create({closing: {paddingVertical: space.sm}});
