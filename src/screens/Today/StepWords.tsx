import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import Button from '../../components/Button';
import {useAppSelector} from '../../hooks/store';
import {useRecords} from '../../hooks/useRecords';
import {useSitting} from '../../hooks/useSitting';
import {hasWords} from '../../model/text';
import PathWords from '../../widgets/paths/PathWords';

interface Props {
  pathId: string;
  /** Today's, where it has one. */
  day?: number;
}

/** Room to write for today's step. While it is in use it keeps to its day, so midnight cannot take it from under a finger. */
export default function StepWords({pathId, day}: Props): ReactElement | null {
  const {t} = useTranslation();
  const [held, setHeld] = useSitting<number>();
  useRecords([`words/${pathId}`]);
  const written = useAppSelector(
    ({words}) => !!day && hasWords(words[pathId]?.[day - 1]),
  );
  const shown = held ?? (written ? day : undefined);
  if (shown) {
    return (
      <PathWords
        pathId={pathId}
        day={shown}
        autoFocus={held !== undefined}
        onWrite={() => setHeld(shown)}
        testID="today-words"
      />
    );
  }
  return day ? (
    <Button
      kind="link"
      icon="pencil"
      label={t('path.write')}
      onPress={() => setHeld(day)}
      testID="today-write"
    />
  ) : null;
}
