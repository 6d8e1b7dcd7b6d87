import {useEffect, type ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {useAppDispatch, useAppSelector} from '../../hooks/store';
import {selectPremium} from '../../store/selectors/records';
import {uiChanged} from '../../store/slices/ui';
import PlansSheet from './PlansSheet';

/** Lies over whichever screen asked for it, and closes as soon as there is a subscription. */
export default function Paywall({wanted}: {wanted?: string}): ReactElement {
  const {t} = useTranslation();
  const dispatch = useAppDispatch();
  const premium = useAppSelector(selectPremium);
  useEffect(() => {
    if (premium) {
      dispatch(uiChanged({paywall: null, toast: t('premium.confirmed')}));
    }
  }, [dispatch, premium, t]);
  return (
    <PlansSheet
      wanted={wanted}
      onClose={() => dispatch(uiChanged({paywall: null}))}
    />
  );
}
