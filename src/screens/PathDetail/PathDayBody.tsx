import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import AppText from '../../components/AppText';
import Card from '../../components/Card';
import Eyebrow from '../../components/Eyebrow';
import Paragraphs from '../../components/Paragraphs';
import SupplicationCard from '../../components/SupplicationCard';
import {getItem} from '../../content';
import {useAppSelector} from '../../hooks/store';
import type {PathDay} from '../../model/content';
import {selectQuestionOn} from '../../store/selectors/today';
import PathTask from './PathTask';

interface Props {
  pathId: string;
  day: PathDay;
}

/** What follows a day's verse or hadith. */
export default function PathDayBody({pathId, day}: Props): ReactElement {
  const {t} = useTranslation();
  const isTonights = useAppSelector(
    state => selectQuestionOn(state, state.clock.today) === day.eveningQuestion,
  );
  const reading = getItem(day.readingId);
  return (
    <>
      <Paragraphs text={reading.body} />
      {reading.source ? (
        <AppText variant="caption" tone="muted">
          {t('path.alsoFrom', {source: reading.source})}
        </AppText>
      ) : null}
      <SupplicationCard item={getItem(day.duaId)} label={t('item.kinds.dua')} />
      <PathTask pathId={pathId} day={day} />
      <Card fill="night">
        <Eyebrow label={t('path.question')} tone="onDeepSoft" icon="isha" />
        <AppText variant="lead" tone="onDeep">
          {day.eveningQuestion}
        </AppText>
        {isTonights && (
          <AppText variant="caption" tone="onDeepSoft">
            {t('path.questionHint')}
          </AppText>
        )}
      </Card>
    </>
  );
}
