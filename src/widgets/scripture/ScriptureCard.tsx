import type {ReactElement} from 'react';
import {StyleSheet} from 'react-native';
import Card from '../../components/Card';
import Eyebrow from '../../components/Eyebrow';
import QuotationText from '../../components/QuotationText';
import SupplicationText from '../../components/SupplicationText';
import Touch from '../../components/Touch';
import {useOpenItem} from '../../hooks/useOpenItem';
import type {ContentItem} from '../../model/content';
import {space} from '../../theme';
import ScriptureActions from './ScriptureActions';

interface Props {
  /** A verse, hadith or supplication. */
  item: ContentItem;
  label: string;
  /** As the day's own: with its note, and leading to its page. */
  daily?: boolean;
  testID?: string;
}

export default function ScriptureCard({
  item,
  label,
  daily,
  testID,
}: Props): ReactElement {
  const openItem = useOpenItem();
  const recited = item.kind === 'dua';
  const Words = recited ? SupplicationText : QuotationText;
  const text = (
    <>
      <Eyebrow
        label={label}
        tone={recited ? 'brand' : 'onDeepSoft'}
        icon={daily ? 'forward' : undefined}
      />
      <Words item={item} withNote={daily} />
    </>
  );
  return (
    <Card fill={recited ? 'soft' : 'feature'}>
      {daily ? (
        <Touch
          onPress={() => openItem(item)}
          testID={testID}
          style={styles.text}>
          {text}
        </Touch>
      ) : (
        text
      )}
      <ScriptureActions item={item} kind={recited ? 'link' : 'onDeep'} />
    </Card>
  );
}

const styles = StyleSheet.create({text: {gap: space.md}});
