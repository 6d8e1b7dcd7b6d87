import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import AppText from '../../components/AppText';
import ArabicText from '../../components/ArabicText';
import {findItem} from '../../content';
import {useAppSelector} from '../../hooks/store';
import {formatSource} from '../../i18n/format';
import {
  AFTER_PRAYER,
  isAfterPrayer,
  currentPhrase,
} from '../../model/afterPrayer';
import {exceeds} from '../../model/text';
import {space} from '../../theme';

/** All of them; all but the Arabic; or only what the bar above does not say. */
export type WordsForm = 'whole' | 'brief' | 'least';

const LONGEST_TITLE = 40;
const ONE_LINE = 20;
const ARABIC_LETTER = /[\u0621-\u064A]/;

/** The current phrase, above the ring. */
export default function Words({form}: {form: WordsForm}): ReactElement | null {
  const {t} = useTranslation();
  const phrase = useAppSelector(state => state.dhikr.phrase);
  const phraseId = useAppSelector(state => state.dhikr.phraseId);
  const step = useAppSelector(state => currentPhrase(state.dhikr).step);
  const sequence = isAfterPrayer(phraseId) ? AFTER_PRAYER[phraseId] : undefined;
  const item = findItem(sequence?.steps[step].phraseId ?? phraseId ?? '');
  if (!item) {
    const fits = form !== 'least' || !exceeds(phrase, ONE_LINE);
    return fits && ARABIC_LETTER.test(phrase) ? (
      <View style={styles.words} testID="dhikr-words">
        <ArabicText text={phrase} tone="heading" small={form !== 'whole'} />
      </View>
    ) : null;
  }
  if (form === 'least' && !sequence) {
    return null;
  }
  // The bar above names a long phrase by its first words only, so here it is spelled out.
  const long =
    form !== 'least' && (item.transliteration ?? '').length > LONGEST_TITLE;
  return (
    <View style={styles.words} testID="dhikr-words">
      {form === 'whole' && (
        <ArabicText text={item.arabic ?? ''} tone="heading" small={long} />
      )}
      {sequence && !long ? (
        <AppText variant="strong" tone="heading" centred>
          {item.title}
        </AppText>
      ) : (
        <AppText variant="small" centred>
          {long ? item.transliteration : item.meaning}
        </AppText>
      )}
      {form !== 'least' && (
        <AppText variant="caption" tone="muted" centred>
          {sequence
            ? t('dhikr.step', {
                step: step + 1,
                steps: sequence.steps.length,
                source: sequence.source,
              })
            : formatSource(item)}
        </AppText>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  words: {paddingTop: space.md, paddingHorizontal: space.lg},
});
