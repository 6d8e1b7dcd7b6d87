import {useNavigation} from '@react-navigation/native';
import type {ReactElement, ReactNode} from 'react';
import {StyleSheet} from 'react-native';
import {useStrings} from '../i18n/strings';
import {GUTTER, space} from '../theme';
import AppText from './AppText';
import IconButton from './IconButton';
import Screen from './Screen';
import Scroll from './Scroll';
import Stack from './Stack';

interface Props {
  title: string;
  children: ReactNode;
}

/** A scrolling page under a title and a way back. */
export default function SubPage({title, children}: Props): ReactElement {
  const t = useStrings();
  const navigation = useNavigation();
  return (
    <Screen>
      <Stack row gap="md" style={styles.bar}>
        <IconButton
          icon="back"
          label={t('common.back')}
          onPress={() => navigation.goBack()}
          testID="back"
        />
        <AppText fill variant="section" tone="heading" heading={1}>
          {title}
        </AppText>
      </Stack>
      <Scroll>{children}</Scroll>
    </Screen>
  );
}

const styles = StyleSheet.create({
  bar: {paddingVertical: space.md, paddingHorizontal: GUTTER},
});
