import {useState, type ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {shallowEqual} from 'react-redux';
import Button from '../../components/Button';
import {useAppSelector} from '../../hooks/store';
import {hasWords} from '../../model/text';
import WrittenWords from './WrittenWords';

interface Props {
  pathId: string;
  day: number;
}

/** Some tasks point back to what was written on an earlier day. */
export default function EarlierWords({
  pathId,
  day,
}: Props): ReactElement | null {
  const {t} = useTranslation();
  const [open, setOpen] = useState(false);
  const earlier = useAppSelector(
    state => state.words[pathId]?.slice(0, day - 1),
    shallowEqual,
  );
  return earlier?.some(hasWords) ? (
    <>
      <Button
        kind="onDeep"
        icon={open ? 'close' : 'down'}
        label={t('path.earlierWords')}
        aria-expanded={open}
        onPress={() => setOpen(!open)}
        testID="earlier-words"
      />
      {open && <WrittenWords days={earlier} />}
    </>
  ) : null;
}
