import {useNavigation} from '@react-navigation/native';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet} from 'react-native';
import {GUTTER, space} from '../theme';
import AppText from './AppText';
import IconButton from './IconButton';
import Stack from './Stack';

/** A page's title, and the way back. */
export default function PageBar({title}: {title: string}): ReactElement {
  const {t} = useTranslation();
  const navigation = useNavigation();
  return (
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
  );
}

const styles = StyleSheet.create({
  bar: {paddingVertical: space.md, paddingHorizontal: GUTTER},
});
