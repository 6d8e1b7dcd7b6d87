import type {NativeStackScreenProps} from '@react-navigation/native-stack';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {shallowEqual} from 'react-redux';
import Section from '../../components/Section';
import SubPage from '../../components/SubPage';
import {useAppSelector} from '../../hooks/store';
import {formatDate} from '../../i18n/format';
import {selectSessionsOn} from '../../store/selectors/dhikr';
import {selectQuestionOn} from '../../store/selectors/today';
import type {StackRoutes} from '../../types/routes';
import RoundRow from '../../widgets/dhikr/RoundRow';
import EveningNote from '../../widgets/notes/EveningNote';
import NoteCard from '../../widgets/notes/NoteCard';
import DailyCard from '../../widgets/scripture/DailyCard';
import StorageGate from '../../widgets/storage/StorageGate';

export default function PastDayScreen({
  route,
}: NativeStackScreenProps<StackRoutes, 'PastDay'>): ReactElement {
  const {t} = useTranslation();
  const {date} = route.params;
  const question = useAppSelector(state => selectQuestionOn(state, date));
  const rounds = useAppSelector(
    state => selectSessionsOn(state, date),
    shallowEqual,
  );
  return (
    <SubPage title={formatDate(date, 'full')}>
      <StorageGate keys={[`logs/${date}`]}>
        <NoteCard title={t('past.notes')} icon="pencil">
          {question ? (
            <EveningNote
              date={date}
              question={question}
              label={question}
              testID="past-answer"
            />
          ) : null}
          <EveningNote
            date={date}
            label={t('past.gratitude')}
            testID="past-gratitude"
          />
        </NoteCard>
        <DailyCard
          date={date}
          slot="verseId"
          label={t('item.kinds.verse')}
          testID="past-verse"
        />
        <DailyCard
          date={date}
          slot="duaId"
          label={t('item.kinds.dua')}
          testID="past-dua"
        />
      </StorageGate>
      <StorageGate keys={[`sessions/${date}`]}>
        {rounds.length > 0 && (
          <Section title={t('tabs.Dhikr')}>
            {rounds.map(round => (
              <RoundRow key={round.id} round={round} />
            ))}
          </Section>
        )}
      </StorageGate>
    </SubPage>
  );
}
