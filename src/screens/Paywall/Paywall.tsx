import {useCallback, useEffect, type ReactElement} from 'react';
import {useAppDispatch, useAppSelector} from '../../hooks/store';
import {useLoaded} from '../../hooks/useLoaded';
import {useServices} from '../../hooks/useServices';
import {selectPremium} from '../../store/selectors/records';
import {uiChanged} from '../../store/slices/ui';
import PlansSheet from './PlansSheet';

export default function Paywall(): ReactElement {
  const dispatch = useAppDispatch();
  const {billing} = useServices();
  const premium = useAppSelector(selectPremium);
  const offered = useLoaded(useCallback(() => billing.getPlans(), [billing]));
  const close = useCallback(() => {
    dispatch(uiChanged({paywallOpen: false}));
  }, [dispatch]);

  useEffect(() => {
    if (premium) {
      close();
    }
  }, [close, premium]);

  return <PlansSheet offered={offered} onClose={close} />;
}
