import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import AppText from '../../components/AppText';
import Card from '../../components/Card';
import Eyebrow from '../../components/Eyebrow';
import {useAppSelector} from '../../hooks/store';
import {hasWords} from '../../model/text';
import LockedState from '../../widgets/premium/LockedState';
import StorageGate from '../../widgets/storage/StorageGate';

/** Its content is locked. What the user wrote in it never is. */
export default function LockedPath({pathId}: {pathId: string}): ReactElement {
  const {t} = useTranslation();
  const written = useAppSelector(state => state.words[pathId]);
  return (
    <>
      <LockedState />
      <StorageGate keys={[`words/${pathId}`]}>
        {written?.map(
          (text, i) =>
            hasWords(text) && (
              <Card key={i} fill="night">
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
              </Card>
            ),
        )}
      </StorageGate>
    </>
  );
}
