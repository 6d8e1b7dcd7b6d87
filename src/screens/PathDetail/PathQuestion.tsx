import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {shallowEqual} from 'react-redux';
import AppText from '../../components/AppText';
import Card from '../../components/Card';
import Eyebrow from '../../components/Eyebrow';
import {useAppSelector} from '../../hooks/store';
import {useRecords} from '../../hooks/useRecords';
import {formatDate} from '../../i18n/format';
import type {PathDay} from '../../model/content';
import type {RecordKey} from '../../store/persistence/keys';
import {selectAnswerDates, selectDatesOfDay} from '../../store/selectors/today';
import EveningNote from '../../widgets/notes/EveningNote';

interface Props {
  pathId: string;
  day: PathDay;
}

/** The day's evening question, with its answer from each evening on which it was asked. */
export default function PathQuestion({pathId, day}: Props): ReactElement {
  const {t} = useTranslation();
  const question = day.eveningQuestion;
  const dates = useAppSelector(
    state => selectDatesOfDay(state, pathId, day),
    shallowEqual,
  );
  useRecords(dates.map((date): RecordKey => `logs/${date}`));
  const asked = useAppSelector(
    state => selectAnswerDates(state, pathId, day),
    shallowEqual,
  );
  return (
    <Card fill="night">
      <Eyebrow label={t('path.question')} tone="onDeepSoft" icon="isha" />
      <AppText variant="lead" tone="onDeep">
        {question}
      </AppText>
      {asked.map(date => (
        <EveningNote
          key={date}
          date={date}
          question={question}
          label={t('path.answerOn', {date: formatDate(date, 'dayMonthYear')})}
          testID="path-answer"
        />
      ))}
    </Card>
  );
}
