import type {ReactElement} from 'react';
import {View} from 'react-native';
import {withLastNumber} from '../model/arabicLines';
import type {ContentItem} from '../model/content';
import {size, space, themedStyles} from '../theme';
import AppText from './AppText';
import ArabicText from './ArabicText';
import Icon from './Icon';
import SourceLine from './SourceLine';
import Stack from './Stack';

interface Props {
  /** A verse or a hadith. */
  item: ContentItem;
  withNote?: boolean;
}

// A longer meaning would be a wall in the larger, heavier type.
const LONGEST_LEAD = 200;

export default function QuotationText({item, withNote}: Props): ReactElement {
  const styles = useStyles();
  return (
    <>
      <ArabicText text={withLastNumber(item)} tone="onDeep" />
      <AppText
        variant={item.meaning.length > LONGEST_LEAD ? 'body' : 'lead'}
        tone="onDeep"
        centred>
        {item.meaning}
      </AppText>
      <SourceLine item={item} tone="onDeepSoft" />
      {withNote && (
        <>
          <Stack row gap="md" style={styles.ornament}>
            <View style={styles.rule} />
            <Icon name="star" size={size.iconSmall} tone="onDeepSoft" />
            <View style={styles.rule} />
          </Stack>
          <AppText variant="small" tone="onDeep">
            {item.body}
          </AppText>
        </>
      )}
    </>
  );
}

const useStyles = themedStyles(({colors}) => ({
  ornament: {marginVertical: space.xs},
  rule: {flex: 1, height: 1, backgroundColor: colors.ruleOnDeep},
}));
