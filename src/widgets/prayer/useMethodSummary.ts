import {useTranslation} from 'react-i18next';
import {useAppSelector} from '../../hooks/store';
import {selectUsesEuropeCalendar} from '../../store/selectors/prayer';

/** The method and every option in force, in a line. */
export function useMethodSummary(): string {
  const {t} = useTranslation();
  const method = useAppSelector(state => state.profile.method);
  const hanafiAsr = useAppSelector(state => state.profile.hanafiAsr);
  const adjustments = useAppSelector(state => state.profile.adjustments);
  const europe = useAppSelector(selectUsesEuropeCalendar);
  return [
    t(`options.methods.${method}.name`),
    europe && t('options.summary.europe'),
    hanafiAsr && t('options.hanafi'),
    Object.values(adjustments).some(Boolean) && t('options.summary.adjusted'),
  ]
    .filter(Boolean)
    .join(', ');
}
