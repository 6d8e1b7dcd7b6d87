import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {useAppSelector} from '../../hooks/store';
import type {BillingOutcome} from '../../store/actions/billing';
import {selectPremium} from '../../store/selectors/records';

type Call = 'buy' | 'restore' | 'manage';

interface BillingCall {
  busy: Call | null;
  /** What to tell the user about the last call, if anything. */
  message: string | null;
  run(call: Call, work: Promise<BillingOutcome | undefined>): void;
}

export function useBillingCall(): BillingCall {
  const {t} = useTranslation();
  const premium = useAppSelector(selectPremium);
  const held = useAppSelector(state => state.entitlement.held);
  const [busy, setBusy] = useState<Call | null>(null);
  const [outcome, setOutcome] = useState<BillingOutcome>();

  // What a call found is told only for as long as it is still so.
  function news():
    Exclude<BillingOutcome, 'cancelled' | 'purchased'> | undefined {
    if (premium) {
      return outcome === 'restored' || outcome === 'failed'
        ? outcome
        : undefined;
    }
    const silent =
      outcome === 'cancelled' ||
      outcome === 'purchased' ||
      outcome === 'restored';
    return silent ? held : (held ?? outcome);
  }

  const told = news();
  return {
    busy,
    message: told ? t(`premium.outcomes.${told}`) : null,
    async run(call, work) {
      // Apple does not list a payment that awaits approval, so only the purchase's own answer tells of it.
      const pending = outcome === 'pending' ? outcome : undefined;
      setBusy(call);
      setOutcome(pending);
      const answer = await work;
      setOutcome(answer === 'nothing' ? (pending ?? answer) : answer);
      setBusy(null);
    },
  };
}
