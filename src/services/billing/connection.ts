import type {Purchase, PurchaseError} from 'react-native-iap';
import {catchable} from '../catchable';

export type Iap = typeof import('react-native-iap');

interface Connection {
  /** Called before every request: Play drops its connection, and an open one costs nothing. */
  connect(): Promise<Iap>;
  disconnect(): Promise<void>;
}

const loadIap = (): Iap =>
  catchable(() => {
    const iap: Iap = require('react-native-iap');
    if (!iap.isNitroReady()) {
      throw new Error('The billing module did not load');
    }
    return iap;
  });

export function storeConnection(
  onPurchase: (iap: Iap, purchase: Purchase) => void,
  onError: (error: PurchaseError) => void,
): Connection {
  let listening = false;
  return {
    async connect() {
      const iap = loadIap();
      if (!listening) {
        // StoreKit can answer a checkout with a transaction seen before, which must still end it.
        iap.purchaseUpdatedListener(purchase => onPurchase(iap, purchase), {
          dedupeTransactionIOS: false,
        });
        iap.purchaseErrorListener(onError);
        listening = true;
      }
      if (!(await iap.initConnection())) {
        throw Object.assign(new Error('This phone may not make purchases'), {
          code: iap.ErrorCode.IapNotAvailable,
        });
      }
      return iap;
    },
    async disconnect() {
      await loadIap().endConnection();
      listening = false;
    },
  };
}
