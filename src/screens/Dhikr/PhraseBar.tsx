import {useState, type ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import AppText from '../../components/AppText';
import Icon from '../../components/Icon';
import IconButton from '../../components/IconButton';
import Stack from '../../components/Stack';
import Touch from '../../components/Touch';
import {findItem} from '../../content';
import {useAppDispatch, useAppSelector} from '../../hooks/store';
import {useOpenItem} from '../../hooks/useOpenItem';
import {currentPhrase} from '../../model/afterPrayer';
import type {Phrase} from '../../model/dhikr';
import {choosePhrase} from '../../store/actions/dhikr';
import {radius, size, space, themedStyles} from '../../theme';
import PhraseSheet from './PhraseSheet';

const LONG_PHRASE = 24;

export default function PhraseBar(): ReactElement {
  const {t} = useTranslation();
  const styles = useStyles();
  const dispatch = useAppDispatch();
  const open = useOpenItem();
  const phrase = useAppSelector(state => state.dhikr.phrase);
  const item = findItem(
    useAppSelector(state => currentPhrase(state.dhikr).phraseId ?? ''),
  );
  const [choosing, setChoosing] = useState(false);
  const [typed, setTyped] = useState('');

  function choose(chosen: Phrase): void {
    dispatch(choosePhrase(chosen));
    setChoosing(false);
  }

  return (
    <Stack row gap="sm">
      <Touch
        aria-label={t('dhikr.changePhrase', {phrase})}
        onPress={() => setChoosing(true)}
        testID="dhikr-phrase"
        style={styles.phrase}>
        <AppText
          variant={phrase.length > LONG_PHRASE ? 'smallStrong' : 'strong'}
          tone="heading"
          fill>
          {phrase}
        </AppText>
        <Icon name="down" size={size.iconSmall} />
      </Touch>
      {item && (
        <IconButton
          icon="info"
          label={t('dhikr.aboutPhrase')}
          onPress={() => open(item)}
          testID="dhikr-about"
        />
      )}
      {choosing && (
        <PhraseSheet
          typed={typed}
          onType={setTyped}
          onChoose={choose}
          onClose={() => setChoosing(false)}
        />
      )}
    </Stack>
  );
}

const useStyles = themedStyles(({colors}) => ({
  phrase: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.sm,
    paddingVertical: space.xs,
    paddingHorizontal: space.lg,
    borderRadius: radius.hero,
    borderWidth: 1,
    borderColor: colors.softEdge,
    backgroundColor: colors.card,
  },
}));
