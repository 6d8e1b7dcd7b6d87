import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {space, themedStyles} from '../theme';
import AppText from './AppText';
import Notice from './Notice';
import Stack from './Stack';

/** How to read the transliteration aloud, and what it cannot show. */
export default function SoundKey(): ReactElement {
  const {t} = useTranslation();
  const styles = useStyles();
  return (
    <Stack gap="sm" testID="sound-key">
      {t('sounds.rows', {returnObjects: true}).map(({written, say}) => (
        <Stack key={written} row gap="md" accessible style={styles.row}>
          <AppText variant="smallStrong" tone="brand" style={styles.written}>
            {written}
          </AppText>
          <AppText fill variant="small">
            {say}
          </AppText>
        </Stack>
      ))}
      <Notice text={t('sounds.limits')} />
    </Stack>
  );
}

const useStyles = themedStyles(({colors}) => ({
  row: {
    alignItems: 'baseline',
    paddingBottom: space.sm,
    borderBottomWidth: 1,
    borderColor: colors.hairline,
  },
  written: {width: '30%'},
}));
