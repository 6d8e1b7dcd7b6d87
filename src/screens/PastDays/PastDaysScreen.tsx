import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import EmptyState from '../../components/EmptyState';
import Pending from '../../components/Pending';
import SubPage from '../../components/SubPage';
import MonthList from './MonthList';
import {usePastDates} from './usePastDates';

export default function PastDaysScreen(): ReactElement {
  const {t} = useTranslation();
  const {value: dates, failed, retry} = usePastDates();
  return (
    <SubPage title={t('past.title')}>
      {(!dates || failed) && (
        <Pending failed={failed} message={t('past.failed')} retry={retry} />
      )}
      {dates?.length === 0 && (
        <EmptyState
          icon="calendar"
          title={t('past.emptyTitle')}
          text={t('past.emptyText')}
        />
      )}
      {!!dates?.length && <MonthList dates={dates} />}
    </SubPage>
  );
}
