import {useState, type ReactElement, type ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {shallowEqual} from 'react-redux';
import Button from '../../components/Button';
import Dialog from '../../components/Dialog';
import Notice from '../../components/Notice';
import {useAppDispatch, useAppSelector} from '../../hooks/store';
import {useRecords} from '../../hooks/useRecords';
import {loadToday} from '../../store/actions/day';
import {setAside} from '../../store/actions/records';
import {splitKey, type RecordKey} from '../../store/persistence/keys';
import {selectUnreadable} from '../../store/selectors/records';

interface Props {
  keys: RecordKey[];
  children?: ReactNode;
}

/** Reads these records, shows its children only while they can be saved, and otherwise says why not. */
export default function StorageGate({keys, children}: Props): ReactElement {
  const read = useRecords(keys);
  const unreadable = useAppSelector(
    state => selectUnreadable(state, keys),
    shallowEqual,
  );
  return unreadable.length === 0 ? (
    <>{read && children}</>
  ) : (
    <Unreadable keys={unreadable} />
  );
}

function Unreadable({keys}: {keys: RecordKey[]}): ReactElement {
  const {t} = useTranslation();
  const dispatch = useAppDispatch();
  const statuses = useAppSelector(state => state.storage.keys);
  const [asking, setAsking] = useState(false);
  const [failed, setFailed] = useState(false);
  const [retrying, setRetrying] = useState(false);
  const damaged = keys.filter(key => statuses[key] === 'damaged');
  const namesOf = (list: RecordKey[]): string =>
    [...new Set(list.map(key => t(`storage.names.${splitKey(key)[0]}`)))].join(
      ', ',
    );
  const cause =
    (['newer', 'restoring'] as const).find(status =>
      keys.some(key => statuses[key] === status),
    ) ?? 'unreadable';

  async function beginAgain(): Promise<void> {
    setAsking(false);
    setFailed(!(await dispatch(setAside(damaged))));
    dispatch(loadToday());
  }

  async function retry(): Promise<void> {
    setRetrying(true);
    await dispatch(loadToday(keys));
    setRetrying(false);
  }

  return (
    <Notice
      alert
      testID="storage-unreadable"
      text={
        failed
          ? t('storage.setAsideFailed')
          : t(`storage.${cause}`, {names: namesOf(keys)})
      }>
      <Button
        kind="quiet"
        label={t('common.retry')}
        busy={retrying}
        onPress={retry}
      />
      {damaged.length > 0 && (
        <Button
          kind="link"
          label={t('storage.setAside')}
          onPress={() => setAsking(true)}
        />
      )}
      {asking && (
        <Dialog
          title={t('storage.setAsideTitle')}
          message={t(
            damaged.includes('profile')
              ? 'storage.setAsideProfile'
              : 'storage.setAsideText',
            {names: namesOf(damaged)},
          )}
          confirm={t('storage.setAside')}
          onConfirm={beginAgain}
          onClose={() => setAsking(false)}
        />
      )}
    </Notice>
  );
}
