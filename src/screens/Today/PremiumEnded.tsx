import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import Button from '../../components/Button';
import Notice from '../../components/Notice';
import {useAppDispatch, useAppSelector} from '../../hooks/store';
import {endTold} from '../../store/slices/entitlement';

export default function PremiumEnded(): ReactElement | null {
  const {t} = useTranslation();
  const dispatch = useAppDispatch();
  return useAppSelector(state => state.entitlement.ended) ? (
    <Notice icon="star" text={t('premium.ended')} testID="premium-ended">
      <Button
        kind="quiet"
        label={t('common.understood')}
        onPress={() => dispatch(endTold())}
        testID="premium-ended-close"
      />
    </Notice>
  ) : null;
}
