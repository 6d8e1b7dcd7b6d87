import {isLocked} from '../model/access';
import {showPaywall} from '../store/actions/billing';
import {selectPremium} from '../store/selectors/records';
import {useAppDispatch, useAppSelector, useAppStore} from './store';

interface Content {
  title: string;
  premium: boolean;
}

interface Access {
  locked(content: Content): boolean;
  /** Runs `show`: at once, or for locked content when the Paywall ends in a purchase. */
  enter(content: Content, show: () => void): void;
}

export function useAccess(): Access {
  const dispatch = useAppDispatch();
  const store = useAppStore();
  const premium = useAppSelector(selectPremium);
  const locked = (content: Content): boolean => isLocked(content, premium);

  function enter(content: Content, show: () => void): void {
    if (!locked(content)) {
      return show();
    }
    if (store.getState().ui.paywall) {
      return;
    }
    dispatch(showPaywall(content.title));
    const stop = store.subscribe(() => {
      if (!store.getState().ui.paywall) {
        stop();
        if (selectPremium(store.getState())) {
          show();
        }
      }
    });
  }

  return {locked, enter};
}
