import type {NativeStackScreenProps} from '@react-navigation/native-stack';
import type {ReactElement} from 'react';
import AppText from '../../components/AppText';
import Card from '../../components/Card';
import Eyebrow from '../../components/Eyebrow';
import Later from '../../components/Later';
import QuotationCard from '../../components/QuotationCard';
import SubPage from '../../components/SubPage';
import SupplicationCard from '../../components/SupplicationCard';
import {findItem} from '../../content';
import {useAppSelector} from '../../hooks/store';
import {formatDate} from '../../i18n/format';
import {useStrings} from '../../i18n/strings';
import type {StackRoutes} from '../../types/routes';
import StorageGate from '../../widgets/storage/StorageGate';

export default function PastDayScreen({
  route,
}: NativeStackScreenProps<StackRoutes, 'PastDay'>): ReactElement {
  const t = useStrings();
  const {date} = route.params;
  const log = useAppSelector(state => state.logs[date]);
  const verse = findItem(log?.verseId ?? '');
  const dua = findItem(log?.duaId ?? '');
  const notes = [
    {
      question: log?.eveningQuestion,
      text: log?.eveningAnswer,
      testID: 'past-answer',
    },
    {
      question: t('evening.gratitude'),
      text: log?.gratitude,
      testID: 'past-gratitude',
    },
  ].filter(({text}) => text);
  return (
    <SubPage title={formatDate(date, 'full')}>
      <StorageGate keys={[`logs/${date}`]}>
        {notes.map(({question, text, testID}) => (
          <Card key={testID} fill="night">
            <Eyebrow label={t('past.youWrote')} tone="onDeepSoft" />
            <AppText variant="label" tone="onDeepSoft">
              {question}
            </AppText>
            <AppText tone="onDeep" selectable testID={testID}>
              {text}
            </AppText>
          </Card>
        ))}
        <Later now={notes.length === 0}>
          {verse && (
            <QuotationCard
              item={verse}
              label={t('reading.kinds.verse')}
              withReflection
            />
          )}
        </Later>
        <Later>
          {dua && (
            <SupplicationCard item={dua} label={t('reading.kinds.dua')} />
          )}
        </Later>
      </StorageGate>
    </SubPage>
  );
}
