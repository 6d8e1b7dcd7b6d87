import type {ReactElement} from 'react';
import {useAppSelector} from '../hooks/store';
import {screenOnDemand} from './screenOnDemand';

const Paywall = screenOnDemand('Paywall');

/** The Paywall lies over whichever screen asked for it, so closing returns the user there. */
export default function PaywallHost(): ReactElement | null {
  return useAppSelector(state => state.ui.paywallOpen) ? <Paywall /> : null;
}
