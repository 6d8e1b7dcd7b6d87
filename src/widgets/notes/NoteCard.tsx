import type {ReactElement, ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import AppText from '../../components/AppText';
import Card from '../../components/Card';
import Eyebrow from '../../components/Eyebrow';
import type {IconName} from '../../components/Icon';
import {useAppSelector} from '../../hooks/store';

interface Props {
  title: string;
  icon: IconName;
  testID?: string;
  children: ReactNode;
}

/** The night card that holds what the user writes, and says truly whether it is saved. */
export default function NoteCard({
  title,
  icon,
  testID,
  children,
}: Props): ReactElement {
  const {t} = useTranslation();
  const unsaved = useAppSelector(state => state.storage.unsaved);
  return (
    <Card fill="night" testID={testID}>
      <Eyebrow label={title} tone="onDeepSoft" icon={icon} />
      {children}
      <AppText variant="caption" tone="onDeepSoft">
        {t(unsaved ? 'notes.unsaved' : 'notes.saved')}
      </AppText>
    </Card>
  );
}
