import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import AppText from '../../components/AppText';
import Eyebrow from '../../components/Eyebrow';
import Stack from '../../components/Stack';
import {hasWords} from '../../model/text';

/** What was written on a path's days, from day 1, to be reread on a night card. */
export default function WrittenWords({days}: {days: string[]}): ReactElement {
  const {t} = useTranslation();
  return (
    <Stack gap="lg" testID="written-words">
      {days.map(
        (text, i) =>
          hasWords(text) && (
            <Stack key={i} gap="xs">
              <Eyebrow
                label={t('path.wordsFor', {day: i + 1})}
                tone="onDeepSoft"
              />
              {text
                .split('\n')
                .filter(hasWords)
                .map((line, place) => (
                  <AppText key={place} tone="onDeep" selectable>
                    {line}
                  </AppText>
                ))}
            </Stack>
          ),
      )}
    </Stack>
  );
}
