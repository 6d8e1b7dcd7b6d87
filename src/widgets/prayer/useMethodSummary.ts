import {useTranslation} from 'react-i18next';
import {useAppSelector} from '../../hooks/store';
import {printedAsr} from '../../model/times';
import {selectChoices, selectTimeSettings} from '../../store/selectors/prayer';

/** Whose timetable it is, and how the user has changed it, in a line. */
export function useMethodSummary(): string {
  const {t} = useTranslation();
  const {asr, minutes, method: chosen} = useAppSelector(selectChoices);
  const method = useAppSelector(selectTimeSettings)?.method ?? chosen;
  return [
    method ? t(`methods.${method}.name`) : t('options.byCity'),
    asr && method && asr !== printedAsr(method) && t(`options.summary.${asr}`),
    minutes && t('options.summary.adjusted'),
  ]
    .filter(Boolean)
    .join(', ');
}
