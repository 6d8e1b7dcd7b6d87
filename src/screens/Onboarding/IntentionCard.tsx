import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import CheckRow from '../../components/CheckRow';
import type {IconName} from '../../components/Icon';
import Stack from '../../components/Stack';
import {INTENTIONS, type Intention} from '../../model/content';
import type {CardProps} from './types';

const ICONS: Record<Intention, IconName> = {
  peace: 'leaf',
  forgiveness: 'heart',
  patience: 'waves',
  gratitude: 'bowl',
  health: 'sprout',
  family: 'today',
};

export default function IntentionCard({
  answers: {intentions = []},
  onAnswer,
}: CardProps): ReactElement {
  const {t} = useTranslation();

  function toggle(intention: Intention): void {
    const chosen = INTENTIONS.filter(
      each => intentions.includes(each) !== (each === intention),
    );
    onAnswer({intentions: chosen.length > 0 ? chosen : undefined});
  }

  return (
    <Stack gap="sm">
      {INTENTIONS.map(intention => (
        <CheckRow
          key={intention}
          icon={ICONS[intention]}
          title={t(`intentions.${intention}`)}
          checked={intentions.includes(intention)}
          onPress={() => toggle(intention)}
          testID={`intention-${intention}`}
        />
      ))}
    </Stack>
  );
}
