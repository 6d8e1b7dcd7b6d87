import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import type {BillingOutcome} from '../../store/actions/billing';

type Call = 'buy' | 'restore' | 'manage';

interface BillingCall {
  busy: Call | null;
  /** What to tell the user about the last call, if anything. */
  message: string | null;
  run(call: Call, work: Promise<BillingOutcome | void>): void;
}

export function useBillingCall(): BillingCall {
  const {t} = useTranslation();
  const [busy, setBusy] = useState<Call | null>(null);
  const [outcome, setOutcome] = useState<BillingOutcome | void>();
  return {
    busy,
    message:
      !outcome || outcome === 'cancelled' || outcome === 'purchased'
        ? null
        : t(`premium.outcomes.${outcome}`),
    async run(call, work) {
      setBusy(call);
      setOutcome();
      setOutcome(await work.catch(() => 'failed' as const));
      setBusy(null);
    },
  };
}
