import type {ReactElement} from 'react';
import {StyleSheet} from 'react-native';
import AppText from '../../components/AppText';
import {quote} from '../../i18n/format';
import {openingOf} from '../../model/text';
import {space} from '../../theme';

const PREVIEW_LENGTH = 70;

export default function NotePreview({text}: {text: string}): ReactElement {
  return (
    <AppText variant="small" style={styles.note}>
      {quote(openingOf(text, PREVIEW_LENGTH))}
    </AppText>
  );
}

const styles = StyleSheet.create({note: {marginTop: space.xs}});
