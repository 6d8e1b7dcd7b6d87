import {useState, type ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {Platform} from 'react-native';
import AppText from '../../components/AppText';
import Button from '../../components/Button';
import Notice from '../../components/Notice';
import Section from '../../components/Section';
import Working from '../../components/Working';
import {useAppDispatch, useAppSelector} from '../../hooks/store';
import {useDateOf} from '../../hooks/useDateOf';
import {saveCopy} from '../../store/actions/copies';
import RestoreCopy from '../../widgets/storage/RestoreCopy';

/** Only Android, from version 9, can allow a direct transfer while refusing cloud backup. */
const TRANSFERS = Platform.OS === 'android' && Platform.Version >= 28;

export default function Copies(): ReactElement {
  const {t} = useTranslation();
  const dispatch = useAppDispatch();
  const dateOf = useDateOf();
  const savedAt = useAppSelector(state => state.profile.copySavedAt);
  const [progress, setProgress] = useState<number | null>(null);
  const [failed, setFailed] = useState(false);

  async function save(): Promise<void> {
    setFailed(false);
    setProgress(0);
    setFailed((await dispatch(saveCopy(setProgress))) === 'failed');
    setProgress(null);
  }

  return (
    <Section
      title={t('copy.title')}
      note={`${t('copy.note')} ${t(TRANSFERS ? 'copy.transfers' : 'copy.beforeChanging')}`}>
      <AppText
        variant="smallStrong"
        tone="heading"
        aria-live="polite"
        testID="copy-last">
        {savedAt ? t('copy.last', {date: dateOf(savedAt)}) : t('copy.none')}
      </AppText>
      <Button
        kind="quiet"
        icon="save"
        label={t('copy.save')}
        busy={progress !== null}
        onPress={save}
        testID="settings-save-copy"
      />
      {progress !== null && (
        <Working label={t('copy.saving')} share={progress} />
      )}
      {failed && <Notice alert text={t('copy.faults.notSaved')} />}
      <RestoreCopy
        kind="quiet"
        label={t('copy.restore')}
        testID="settings-restore-copy"
      />
      <AppText variant="caption" tone="muted">
        {t('copy.plain')}
      </AppText>
    </Section>
  );
}
