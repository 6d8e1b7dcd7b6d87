import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import EmptyState from '../../components/EmptyState';
import type {IconName} from '../../components/Icon';

const ICONS = {
  days: 'calendar',
  kept: 'keep',
  paths: 'pencil',
  found: 'search',
} satisfies Record<string, IconName>;

export default function NothingHere({
  among,
}: {
  among: keyof typeof ICONS;
}): ReactElement {
  const {t} = useTranslation();
  return (
    <EmptyState
      icon={ICONS[among]}
      title={t(`past.empty.${among}.title`)}
      text={t(`past.empty.${among}.text`)}
    />
  );
}
