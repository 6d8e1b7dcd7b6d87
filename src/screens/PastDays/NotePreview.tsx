import type {ReactElement} from 'react';
import {StyleSheet} from 'react-native';
import AppText from '../../components/AppText';
import {quote} from '../../i18n/format';
import {hasWords, previewOf} from '../../model/text';
import {space} from '../../theme';

const PREVIEW_LENGTH = 80;
// Closes one isolate and opens the next, so that each line of a note keeps its own direction.
const BETWEEN_LINES = '\u2069 \u2068';

export default function NotePreview({text}: {text: string}): ReactElement {
  const lines = text.split('\n').filter(hasWords);
  return (
    <AppText variant="small" style={styles.note}>
      {quote(
        previewOf(
          lines.map(line => line.trim()).join(BETWEEN_LINES),
          PREVIEW_LENGTH,
        ),
      )}
    </AppText>
  );
}

const styles = StyleSheet.create({note: {marginTop: space.xs}});
