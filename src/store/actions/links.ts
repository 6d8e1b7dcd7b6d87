import {t} from '../../i18n';
import {uiChanged} from '../slices/ui';
import type {AppThunk} from '../types';

export const followLink =
  (address: string): AppThunk<Promise<void>> =>
  (dispatch, _, {browse, log}) =>
    browse(address).catch(error => {
      log.error('sharing.link', error);
      const toast = t('about.linkFailed', {address});
      // The Paywall would cover it.
      dispatch(uiChanged({paywall: null, toast}));
    });
