import {useState, type ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet} from 'react-native';
import Button from '../../components/Button';
import Sheet from '../../components/Sheet';
import SoundKey from '../../components/SoundKey';
import Stack from '../../components/Stack';
import {useAppDispatch, useAppSelector} from '../../hooks/store';
import type {ContentItem} from '../../model/content';
import {shareItem, toggleKept} from '../../store/actions/items';
import {areLoaded} from '../../store/selectors/records';
import {space} from '../../theme';

interface Props {
  item: ContentItem;
  kind: 'link' | 'onDeep';
}

export default function ScriptureActions({item, kind}: Props): ReactElement {
  const {t} = useTranslation();
  const dispatch = useAppDispatch();
  const isKept = useAppSelector(state =>
    state.kept.some(({id}) => id === item.id),
  );
  const canKeep = useAppSelector(state => areLoaded(state, 'kept'));
  const [explaining, setExplaining] = useState(false);
  return (
    <Stack row wrap style={styles.actions}>
      {canKeep && (
        <Button
          kind={kind}
          icon={isKept ? 'kept' : 'keep'}
          label={t(isKept ? 'item.kept' : 'item.keep')}
          role="checkbox"
          aria-checked={isKept}
          onPress={() => dispatch(toggleKept(item))}
          testID="item-keep"
          style={styles.action}
        />
      )}
      <Button
        kind={kind}
        icon="share"
        label={t('item.share')}
        onPress={() => dispatch(shareItem(item))}
        testID="item-share"
        style={styles.action}
      />
      {item.transliteration ? (
        <Button
          kind={kind}
          icon="sound"
          label={t('sounds.button')}
          onPress={() => setExplaining(true)}
          testID="item-sounds"
          style={styles.action}
        />
      ) : null}
      {explaining && (
        <Sheet title={t('sounds.title')} onClose={() => setExplaining(false)}>
          <SoundKey />
        </Sheet>
      )}
    </Stack>
  );
}

const styles = StyleSheet.create({
  actions: {
    justifyContent: 'center',
    marginTop: -space.xs,
    marginBottom: -space.md,
    marginHorizontal: -space.md,
  },
  action: {gap: space.xs},
});
