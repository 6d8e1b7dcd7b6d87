import {useNavigation} from '@react-navigation/native';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet} from 'react-native';
import AppText from '../../components/AppText';
import Button from '../../components/Button';
import Stack from '../../components/Stack';
import {PATH_LENGTH} from '../../model/content';
import type {PathProgress} from '../../model/records';
import {space} from '../../theme';

export default function PathClosing({
  progress,
}: {
  progress: PathProgress;
}): ReactElement {
  const {t} = useTranslation();
  const navigation = useNavigation();
  return (
    <Stack gap="md" style={styles.closing}>
      <AppText variant="small" centred>
        {t(
          progress.completedDays.length === PATH_LENGTH
            ? 'path.closingWhole'
            : 'path.closingOpen',
        )}
      </AppText>
      <Button
        label={t('path.chooseNew')}
        onPress={() =>
          navigation.navigate('Tabs', {screen: 'Paths'}, {pop: true})
        }
      />
    </Stack>
  );
}

const styles = StyleSheet.create({closing: {paddingVertical: space.sm}});
