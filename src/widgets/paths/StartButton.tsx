import {useState, type ReactElement} from 'react';
import Button from '../../components/Button';
import {useAppDispatch, useAppSelector} from '../../hooks/store';
import type {Path} from '../../model/content';
import {startPath} from '../../store/actions/paths';
import {selectHasBegun} from '../../store/selectors/today';
import RestartDialog from './RestartDialog';

interface Props {
  path: Path;
  label: string;
  kind: 'main' | 'quiet' | 'link';
  stretch?: boolean;
  testID: string;
}

/** Starts a path from day 1, asking first where that clears a tick or locks a day. */
export default function StartButton({path, ...button}: Props): ReactElement {
  const dispatch = useAppDispatch();
  const begun = useAppSelector(state => selectHasBegun(state, path.id));
  const [asking, setAsking] = useState(false);
  const start = (): void => dispatch(startPath(path.id));
  return (
    <>
      <Button {...button} onPress={begun ? () => setAsking(true) : start} />
      {asking && (
        <RestartDialog
          path={path}
          onConfirm={start}
          onClose={() => setAsking(false)}
        />
      )}
    </>
  );
}
