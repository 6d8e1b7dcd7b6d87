import type {ReactElement} from 'react';
import AppText from '../../components/AppText';
import Card from '../../components/Card';
import CheckRow from '../../components/CheckRow';
import Eyebrow from '../../components/Eyebrow';
import Paragraphs from '../../components/Paragraphs';
import SupplicationCard from '../../components/SupplicationCard';
import {getItem} from '../../content';
import {useAppDispatch, useAppSelector} from '../../hooks/store';
import {useStrings} from '../../i18n/strings';
import type {PathDay} from '../../model/content';
import {markPathDay} from '../../store/actions/paths';
import {selectQuestionOn} from '../../store/selectors/today';

interface Props {
  pathId: string;
  day: PathDay;
}

/** What follows a day's verse or hadith. */
export default function PathDayBody({pathId, day}: Props): ReactElement {
  const t = useStrings();
  const dispatch = useAppDispatch();
  // Undefined until the path is started.
  const done = useAppSelector(state =>
    state.paths[pathId]?.completedDays.includes(day.dayIndex),
  );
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
      <SupplicationCard
        item={getItem(day.duaId)}
        label={t('reading.kinds.dua')}
      />
      <Card fill="panel">
        <Eyebrow label={t('path.task')} />
        <AppText tone="heading">{day.task}</AppText>
        {done !== undefined && (
          <CheckRow
            title={t(done ? 'common.done' : 'path.markDone')}
            checked={done}
            onPress={() => dispatch(markPathDay(pathId, day.dayIndex, !done))}
            testID="path-task-done"
          />
        )}
      </Card>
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
