import type {ReactElement} from 'react';
import Card from '../../components/Card';
import {useAppSelector} from '../../hooks/store';
import {hasWords} from '../../model/text';
import WrittenWords from '../../widgets/paths/WrittenWords';
import LockedState from '../../widgets/premium/LockedState';
import StorageGate from '../../widgets/storage/StorageGate';

/** Its content is locked. What the user wrote in it never is. */
export default function LockedPath({pathId}: {pathId: string}): ReactElement {
  const written = useAppSelector(state => state.words[pathId]);
  return (
    <>
      <LockedState />
      <StorageGate keys={[`words/${pathId}`]}>
        {written?.some(hasWords) && (
          <Card fill="night">
            <WrittenWords days={written} />
          </Card>
        )}
      </StorageGate>
    </>
  );
}
