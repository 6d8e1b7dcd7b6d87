import {useCallback, type ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import EmptyState from '../../components/EmptyState';
import Pending from '../../components/Pending';
import SubPage from '../../components/SubPage';
import {useAppDispatch, useAppSelector} from '../../hooks/store';
import {useLoaded} from '../../hooks/useLoaded';
import {listLoggedDates} from '../../store/actions/records';
import {selectToday} from '../../store/selectors/records';
import MonthList from './MonthList';

export default function PastDaysScreen(): ReactElement {
  const {t} = useTranslation();
  const dispatch = useAppDispatch();
  const today = useAppSelector(selectToday);
  const load = useCallback(
    async () =>
      (await dispatch(listLoggedDates())).filter(date => date !== today),
    [dispatch, today],
  );
  const {value: dates, failed, retry} = useLoaded(load);
  return (
    <SubPage title={t('past.title')}>
      {!dates && (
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
