// After react-native-iap's HybridRnIap.kt and HybridRnIap.swift, and Nitro's NativeNitroModules.ts.
import type {Device} from '../device/Device';
import {Refusal, type Module} from '../device/Native';
import {Store, type Purchase} from './Store';

const refusal = (code: string) =>
  new Refusal(JSON.stringify({code, message: code}));

function products(device: Device, store: Store, skus: string[]) {
  const onAndroid = device.system === 'android';
  // Play lists a product that it does not know, with no price.
  return skus
    .filter(sku => onAndroid || sku in store.catalogue)
    .map(sku => {
      const price = store.catalogue[sku]?.price ?? '';
      const basePlan = {
        id: 'base',
        basePlanIdAndroid: 'base',
        offerTokenAndroid: `${sku}/base`,
      };
      return {
        id: sku,
        title: sku,
        description: '',
        type: 'subs',
        platform: device.system,
        displayPrice: price,
        subscriptionOffers: JSON.stringify(
          onAndroid && price ? [basePlan] : [],
        ),
      };
    });
}

function isListed(purchase: Purchase, {ios, android}, now: number): boolean {
  if (ios) {
    return (
      !ios.onlyIncludeActiveItemsIOS ||
      (purchase.expirationDateIOS > now && !purchase.revocationDateIOS)
    );
  }
  // Given a type, the Kotlin side drops `includeSuspended`.
  return purchase.isSuspendedAndroid
    ? android.includeSuspended && !android.type
    : android.type !== 'in-app';
}

/** One process's connection to the store. */
function connection(device: Device, store: Store): Module {
  const onIos = device.system === 'ios';
  const onPurchase: ((purchase: Purchase) => void)[] = [];
  const onError: ((error: object) => void)[] = [];
  let connected = false;
  let unanswered = false;

  const report = (code: string) =>
    onError.forEach(tell => tell({code, message: code, responseCode: -1}));
  store.announce = purchase =>
    connected && onPurchase.forEach(tell => tell(purchase));

  function need({network = false} = {}) {
    if (!connected) {
      throw refusal('not-prepared');
    }
    if (network && !store.online) {
      throw refusal('network-error');
    }
  }

  const outcomes = {
    pay: (sku: string) => store.sell(sku),
    cancel: () => report('user-cancelled'),
    decline: () => report('purchase-error'),
    silence: () => (unanswered = true),
    pending(sku: string) {
      store.hold(sku);
      if (onIos) {
        report('deferred-payment');
      }
    },
  };

  function manage() {
    device.setAppState('background');
    return true;
  }

  return {
    calls: {
      addPurchaseUpdatedListener: listener => onPurchase.push(listener),
      addPurchaseErrorListener: listener => onError.push(listener),
    },
    promises: {
      initConnection: () => (connected = true),
      endConnection() {
        connected = unanswered = false;
        [onPurchase, onError].forEach(listeners => listeners.splice(0));
        return true;
      },
      fetchProducts(skus) {
        need({network: true});
        return products(device, store, skus);
      },
      getAvailablePurchases(options) {
        need();
        return store.purchases.filter(each =>
          isListed(each, options, device.clock.now),
        );
      },
      // The result goes to the listeners, whatever it is.
      requestPurchase({apple, google}) {
        need({network: true});
        if (unanswered && !onIos) {
          report('developer-error');
          return [];
        }
        return device.ask('payment', () => {
          outcomes[store.answer](apple?.sku ?? google.skus[0]);
          return [];
        });
      },
      finishTransaction({ios, android}) {
        need();
        const id = ios?.transactionId ?? android.purchaseToken;
        store.finished.add(id);
        if (android) {
          store.purchases.find(each => each.id === id)!.isAcknowledgedAndroid =
            true;
        }
        return true;
      },
      syncIOS() {
        need({network: true});
        return true;
      },
      deepLinkToSubscriptionsIOS: manage,
      deepLinkToSubscriptionsAndroid: manage,
    },
  };
}

export function iap(device: Device): Store {
  const store = new Store(device);
  device.native.provide('NitroModules', app => ({
    calls: {
      install() {
        app.global.NitroModulesProxy = {
          createHybridObject: (name: 'RnIap') =>
            device.native.connect(app, name, connection(device, store)),
        };
      },
    },
  }));
  return store;
}
