import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet} from 'react-native';
import AppText from '../../components/AppText';
import Screen from '../../components/Screen';
import Scroll from '../../components/Scroll';
import Stack from '../../components/Stack';
import {PATHS} from '../../content';
import TabTitle from '../../widgets/header/TabTitle';
import StorageGate from '../../widgets/storage/StorageGate';
import PathTile from './PathTile';

export default function PathsScreen(): ReactElement {
  const {t} = useTranslation();
  return (
    <Screen>
      <TabTitle title={t('tabs.Paths')} />
      <Scroll>
        <AppText variant="small" tone="heading">
          {t('paths.introduction')}
        </AppText>
        <StorageGate keys={['paths']}>
          <Stack row wrap gap="md" style={styles.grid}>
            {PATHS.map(path => (
              <PathTile key={path.id} path={path} />
            ))}
          </Stack>
        </StorageGate>
      </Scroll>
    </Screen>
  );
}

const styles = StyleSheet.create({grid: {alignItems: 'stretch'}});
