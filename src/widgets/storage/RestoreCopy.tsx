import {useState, type ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import AppText from '../../components/AppText';
import Button from '../../components/Button';
import Dialog from '../../components/Dialog';
import Notice from '../../components/Notice';
import Stack from '../../components/Stack';
import Working from '../../components/Working';
import {useAppDispatch, useAppSelector} from '../../hooks/store';
import {useDateOf} from '../../hooks/useDateOf';
import {formatNumber} from '../../i18n/format';
import {pickCopy, restoreCopy} from '../../store/actions/copies';
import {
  LARGEST_COPY_MB,
  recordIn,
  summarise,
  type Copy,
  type CopyFault,
} from '../../store/copy/file';
import {haveSameOrigin} from '../../store/copy/merge';

interface Props {
  kind: 'quiet' | 'link';
  label: string;
  testID: string;
}

/** Picks a copy, says what it holds, and asks once. */
export default function RestoreCopy(button: Props): ReactElement {
  const {t} = useTranslation();
  const dispatch = useAppDispatch();
  const dateOf = useDateOf();
  const profile = useAppSelector(state => state.profile);
  const refusal = useAppSelector(state =>
    Object.values(state.storage.keys).includes('newer')
      ? 'newerHere'
      : 'notRestored',
  );
  const [copy, setCopy] = useState<Copy | null>(null);
  const [fault, setFault] = useState<
    CopyFault | 'unreadable' | typeof refusal | null
  >(null);
  const [progress, setProgress] = useState<number | null>(null);

  async function pick(): Promise<void> {
    setFault(null);
    const picked = await dispatch(pickCopy(setProgress));
    setProgress(null);
    return typeof picked === 'string' ? setFault(picked) : setCopy(picked);
  }

  async function restore(picked: Copy): Promise<void> {
    setProgress(0);
    setFault(
      (await dispatch(restoreCopy(picked, setProgress))) ? null : refusal,
    );
    setProgress(null);
    setCopy(null);
  }

  const busy = progress !== null;
  return (
    <>
      <Button {...button} icon="reset" busy={busy} onPress={pick} />
      {busy && !copy && <Working label={t('copy.checking')} share={progress} />}
      {fault && (
        <Notice
          alert
          text={t(`copy.faults.${fault}`, {most: LARGEST_COPY_MB})}
          testID="copy-fault"
        />
      )}
      {copy && (
        <Dialog
          title={t('copy.question', {date: dateOf(copy.savedAt)})}
          confirm={t('copy.confirm')}
          busy={busy}
          onConfirm={() => restore(copy)}
          onClose={() => setCopy(null)}>
          <Holdings copy={copy} />
          {profile.onboardedAt !== null && (
            <AppText variant="caption" tone="muted">
              {t(
                haveSameOrigin(profile, recordIn(copy.records, 'profile'))
                  ? 'copy.mergingOwn'
                  : 'copy.merging',
              )}
            </AppText>
          )}
          {busy && <Working label={t('copy.restoring')} share={progress} />}
        </Dialog>
      )}
    </>
  );
}

function Holdings({copy}: {copy: Copy}): ReactElement {
  const {t} = useTranslation();
  const summary = summarise(copy);
  return (
    <Stack testID="copy-holds">
      {(Object.keys(summary) as (keyof typeof summary)[]).map(kind => (
        <Stack key={kind} row gap="sm" accessible>
          <AppText fill variant="small">
            {t(`copy.holds.${kind}`)}
          </AppText>
          <AppText variant="smallStrong" tone="heading" tabular>
            {formatNumber(summary[kind])}
          </AppText>
        </Stack>
      ))}
    </Stack>
  );
}
