import {bootPhone, stalls} from './phone';

const failure = code => new Error(JSON.stringify({code, message: code}));

/**
 * react-native-iap's native object, after its Kotlin and Swift source and OpenIAP's. The
 * library's own JavaScript, with its validation and error mapping, runs on top.
 */
export function fakeStore(system, clock, prices) {
  const apple = system === 'ios';
  const updateListeners = [];
  const errorListeners = [];
  const announced = new Set();
  const gates = stalls();
  let made = 0;
  let unanswered = null;

  const store = {
    prices,
    connected: false,
    canConnect: true,
    /** Offline, purchases still come from the cache, and products do not come. */
    online: true,
    canQuery: true,
    canFinish: true,
    /** Screen Time can forbid purchases on iOS. */
    mayPay: true,
    stall: gates.hold,
    purchases: [],
    finished: [],
    requests: [],
    calls: [],
    /** What happens on the payment sheet. Nothing, until a test says. */
    onSheet: () => {},
    /** Adds a purchase to the account, without telling the app. */
    own(productId, fields = {}) {
      const id = String(++made);
      const purchase = {
        id,
        transactionId: id,
        purchaseToken: id,
        productId,
        store: apple ? 'apple' : 'google',
        transactionDate: clock.now(),
        purchaseState: 'purchased',
        quantity: 1,
        isAutoRenewing: true,
        ...(apple ? {} : {isAcknowledgedAndroid: false}),
        ...fields,
      };
      store.purchases.push(purchase);
      return purchase;
    },
    announce(purchase) {
      unanswered = null;
      const repeated = apple && announced.has(purchase.id);
      announced.add(purchase.id);
      updateListeners
        .filter(({wantsRepeats}) => wantsRepeats || !repeated)
        .forEach(({listener}) => listener(purchase));
    },
    refuse(code) {
      const productId = unanswered;
      unanswered = null;
      store.report(code, productId);
    },
    report: (code, productId) =>
      errorListeners.forEach(listener =>
        listener({code, message: code, responseCode: -1, productId}),
      ),
  };

  const offer = (id, sku) => ({
    id,
    basePlanIdAndroid: 'base',
    offerTokenAndroid: `${sku}/${id}`,
  });
  const product = sku => ({
    id: sku,
    title: sku,
    description: '',
    type: 'subs',
    platform: system,
    displayPrice: store.prices[sku] ?? '',
    subscriptionOffers: JSON.stringify(
      apple || !store.prices[sku]
        ? []
        : [offer('trial', sku), offer('base', sku)],
    ),
  });

  const methods = {
    initConnection() {
      if (!store.canConnect) {
        throw failure('init-connection');
      }
      store.connected = store.mayPay;
      return store.mayPay;
    },
    endConnection() {
      if (unanswered) {
        store.refuse('service-disconnected');
      }
      store.connected = false;
      [updateListeners, errorListeners].forEach(each => each.splice(0));
      return true;
    },
    fetchProducts(skus) {
      if (!store.online) {
        throw failure('network-error');
      }
      return skus.filter(sku => !apple || store.prices[sku]).map(product);
    },
    getAvailablePurchases({ios, android}) {
      if (!store.canQuery) {
        throw failure('service-error');
      }
      if (android) {
        const all = android.includeSuspended && !android.type;
        return android.type === 'in-app'
          ? []
          : store.purchases.filter(each => all || !each.isSuspendedAndroid);
      }
      return store.purchases.filter(
        each =>
          !ios.onlyIncludeActiveItemsIOS ||
          (each.expirationDateIOS > clock.now() && !each.revocationDateIOS),
      );
    },
    // It resolves with nothing, whatever happens: results go to the listeners.
    requestPurchase(request) {
      if (unanswered && !apple) {
        store.report('developer-error');
      } else {
        unanswered = request.apple?.sku ?? request.google.skus[0];
        store.requests.push(request);
        store.onSheet(unanswered);
      }
      return [];
    },
    finishTransaction({ios, android}) {
      if (!store.canFinish) {
        return {responseCode: -1, code: 'service-error', message: 'Failed'};
      }
      const id = ios?.transactionId ?? android.purchaseToken;
      store.finished.push(id);
      if (android) {
        store.purchases.find(each => each.id === id).isAcknowledgedAndroid =
          true;
      }
      return true;
    },
    syncIOS() {
      if (!store.online) {
        throw failure('sync-error');
      }
      return true;
    },
    deepLinkToSubscriptionsIOS: () => true,
    deepLinkToSubscriptionsAndroid() {},
  };

  const native = {
    addPurchaseUpdatedListener: (listener, options) =>
      updateListeners.push({
        listener,
        wantsRepeats: options?.dedupeTransactionIOS === false,
      }),
    addPurchaseErrorListener: listener => errorListeners.push(listener),
  };
  for (const [name, method] of Object.entries(methods)) {
    native[name] = async (...args) => {
      store.calls.push(name);
      if (!store.connected && !name.endsWith('Connection')) {
        throw failure('not-prepared');
      }
      const answer = method(...args);
      await gates.take(name);
      return answer;
    };
  }

  bootPhone(system);
  jest.doMock('react-native-nitro-modules', () => ({
    NitroModules: {createHybridObject: () => native},
  }));
  return store;
}
