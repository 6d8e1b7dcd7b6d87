import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import CheckRow from '../../components/CheckRow';
import Stack from '../../components/Stack';
import {DAY_PARTS} from '../../model/records';
import type {CardProps} from './types';

export default function TimeCard({answers, onAnswer}: CardProps): ReactElement {
  const {t} = useTranslation();
  return (
    <Stack
      gap="sm"
      role="radiogroup"
      aria-label={t('onboarding.preferredTime.title')}>
      {DAY_PARTS.map(part => (
        <CheckRow
          key={part}
          role="radio"
          icon={part === 'morning' ? 'sunrise' : 'isha'}
          title={t(`reminders.names.${part}`)}
          detail={t(`onboarding.preferredTime.${part}`)}
          checked={answers.preferredTime === part}
          onPress={() => onAnswer({preferredTime: part})}
          testID={`prefer-${part}`}
        />
      ))}
    </Stack>
  );
}
