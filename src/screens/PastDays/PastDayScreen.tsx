import type {NativeStackScreenProps} from '@react-navigation/native-stack';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import AppText from '../../components/AppText';
import Card from '../../components/Card';
import Eyebrow from '../../components/Eyebrow';
import QuotationCard from '../../components/QuotationCard';
import SubPage from '../../components/SubPage';
import SupplicationCard from '../../components/SupplicationCard';
import {findItem} from '../../content';
import {useAppSelector} from '../../hooks/store';
import {formatDate} from '../../i18n/format';
import type {StackRoutes} from '../../types/routes';
import StorageGate from '../../widgets/storage/StorageGate';

export default function PastDayScreen({
  route,
}: NativeStackScreenProps<StackRoutes, 'PastDay'>): ReactElement {
  const {t} = useTranslation();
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
        {verse && (
          <QuotationCard
            item={verse}
            label={t('item.kinds.verse')}
            withReflection
          />
        )}
        {dua && <SupplicationCard item={dua} label={t('item.kinds.dua')} />}
      </StorageGate>
    </SubPage>
  );
}
