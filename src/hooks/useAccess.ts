import {useCallback} from 'react';
import {isLocked} from '../model/access';
import {showPaywall} from '../store/actions/billing';
import {selectPremium} from '../store/selectors/records';
import {useAppDispatch, useAppSelector} from './store';

interface Access {
  locked(content: {premium: boolean}): boolean;
  /** Runs `open`, or shows the Paywall for locked content. */
  enter(content: {premium: boolean}, open: () => void): void;
}

export function useAccess(): Access {
  const dispatch = useAppDispatch();
  const premium = useAppSelector(selectPremium);
  const locked = useCallback<Access['locked']>(
    content => isLocked(content, premium),
    [premium],
  );
  const enter = useCallback<Access['enter']>(
    (content, open) => (locked(content) ? dispatch(showPaywall()) : open()),
    [dispatch, locked],
  );
  return {locked, enter};
}
