import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import AppText from '../../components/AppText';
import ProgressBar from '../../components/ProgressBar';
import Stack from '../../components/Stack';
import {useAppSelector} from '../../hooks/store';
import {PATH_LENGTH} from '../../model/content';

export default function PathMeter({pathId}: {pathId: string}): ReactElement {
  const {t} = useTranslation();
  const done = useAppSelector(
    state => state.paths[pathId]?.completedDays.length ?? 0,
  );
  return (
    <Stack row gap="sm">
      <Stack fill>
        <ProgressBar share={done / PATH_LENGTH} track="trackOnTile" />
      </Stack>
      <AppText variant="smallStrong" tone="heading" tabular>
        {t('paths.progress', {done})}
      </AppText>
    </Stack>
  );
}
