import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import Button from '../../components/Button';
import Notice from '../../components/Notice';
import {useAppDispatch, useAppSelector} from '../../hooks/store';
import {endTold} from '../../store/slices/entitlement';

/** Says why content has locked, until the user has seen it. */
export default function PremiumEnded(): ReactElement | null {
  const {t} = useTranslation();
  const dispatch = useAppDispatch();
  const {ended, held} = useAppSelector(state => state.entitlement);
  return ended ? (
    <Notice
      icon="star"
      text={t(held ? `premium.outcomes.${held}` : 'premium.ended')}
      testID="premium-ended">
      <Button
        kind="quiet"
        label={t('common.understood')}
        onPress={() => dispatch(endTold())}
        testID="premium-ended-close"
      />
    </Notice>
  ) : null;
}
