import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet} from 'react-native';
import AppText from '../../components/AppText';
import Button from '../../components/Button';
import Stack from '../../components/Stack';
import {useShowTab} from '../../hooks/useShowTab';
import {PATH_LENGTH} from '../../model/content';
import type {PathProgress} from '../../model/records';
import {space} from '../../theme';

interface Props {
  progress: PathProgress;
  locked?: boolean;
}

export default function PathClosing({progress, locked}: Props): ReactElement {
  const {t} = useTranslation();
  const showTab = useShowTab();
  return (
    <Stack gap="md" style={styles.closing}>
      <AppText variant="small" centred>
        {t(
          progress.completedDays.length === PATH_LENGTH
            ? 'path.closingWhole'
            : locked
              ? 'path.closingLocked'
              : 'path.closingOpen',
        )}
      </AppText>
      <Button label={t('path.chooseNew')} onPress={() => showTab('Paths')} />
    </Stack>
  );
}

const styles = StyleSheet.create({closing: {paddingVertical: space.sm}});
