import {useState, type ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import Button from '../../components/Button';
import PathWords from '../../widgets/paths/PathWords';

interface Props {
  pathId: string;
  day: number;
}

/** Room to write for today's step. Once it is open it keeps to its day, so midnight cannot take it from under a finger. */
export default function StepWords(step: Props): ReactElement {
  const {t} = useTranslation();
  const [writingFor, setWritingFor] = useState<Props>();
  return writingFor ? (
    <PathWords {...writingFor} testID="today-words" />
  ) : (
    <Button
      kind="link"
      icon="pencil"
      label={t('path.write')}
      onPress={() => setWritingFor(step)}
      testID="today-write"
    />
  );
}
