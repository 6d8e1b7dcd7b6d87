// Google Play and the App Store, as react-native-iap's NitroPurchase shows them.
import type {Device} from '../device/Device';

const CATALOGUE = {
  'app.dailydevotion.premium.1m': {months: 1, price: '₺49,99'},
  'app.dailydevotion.premium.3m': {months: 3, price: '₺129,99'},
  'app.dailydevotion.premium.6m': {months: 6, price: '₺229,99'},
};

export interface Purchase {
  id: string;
  productId: string;
  purchaseState: 'purchased' | 'pending';
  isAutoRenewing: boolean;
  [field: string]: any;
}

/** The user's account with the store. Its methods are what happens there, outside the app. */
export class Store {
  readonly catalogue: Record<string, {months: number; price: string}> = {
    ...CATALOGUE,
  };
  /** Offline, purchases still come from the store's cache, and products do not come. */
  online = true;
  /** What happens on the payment sheet. */
  answer: 'pay' | 'cancel' | 'pending' | 'decline' | 'silence' = 'pay';
  /** The App Store keeps every transaction. Play keeps one for each subscription, while it runs. */
  purchases: Purchase[] = [];
  /** The ids of those that the app has finished. */
  readonly finished = new Set<string>();
  announce: (purchase: Purchase) => void = () => {};
  private awaited?: string;
  private unpaid?: Purchase;
  private made = 0;

  constructor(private device: Device) {}

  /** A subscription begins, or on iOS renews. */
  sell(productId: string): void {
    const purchase = this.record(productId, 'purchased');
    this.beginTerm(purchase);
    this.announce(purchase);
  }

  /** A payment that waits, as for a slow card or a parent's approval. Only Play lists it. */
  hold(productId: string): void {
    this.awaited = productId;
    if (!this.isApple) {
      this.announce(this.record(productId, 'pending'));
    }
  }

  approve(): void {
    this.purchases = this.purchases.filter(
      each => each.purchaseState !== 'pending',
    );
    this.sell(this.awaited!);
    this.device.wait();
  }

  /** The subscription runs to the end of its term. */
  cancel(): void {
    this.latest.isAutoRenewing = false;
    if (this.isApple) {
      this.latest.renewalInfoIOS.willAutoRenew = false;
    }
  }

  /** The library announces it on neither system. */
  refund(): void {
    this.cancel();
    if (this.isApple) {
      this.latest.revocationDateIOS = this.device.clock.now;
    } else {
      this.purchases.pop();
    }
    this.device.wait();
  }

  /** The next renewal is not paid: Play then puts it on hold, and Apple in billing retry. */
  failRenewal(): void {
    this.unpaid = this.latest;
  }

  /** The user mends the payment. */
  resume(): void {
    const purchase = this.unpaid!;
    this.unpaid = undefined;
    this.setHold(purchase, false);
    this.endTerm(purchase);
  }

  get latest(): Purchase {
    return this.purchases.at(-1)!;
  }

  private get isApple(): boolean {
    return this.device.system === 'ios';
  }

  private setHold(purchase: Purchase, held: boolean): void {
    if (this.isApple) {
      purchase.renewalInfoIOS.isInBillingRetry = held;
    } else {
      purchase.isSuspendedAndroid = held;
    }
  }

  private beginTerm(purchase: Purchase): void {
    const end = new Date(this.device.clock.now);
    end.setUTCMonth(
      end.getUTCMonth() + this.catalogue[purchase.productId].months,
    );
    if (this.isApple) {
      purchase.expirationDateIOS = end.getTime();
    }
    this.device.clock.at(end.getTime(), () => this.endTerm(purchase));
  }

  /** Play tells the app nothing, either of a renewal or of an end. */
  private endTerm(purchase: Purchase): void {
    if (purchase === this.unpaid) {
      return this.setHold(purchase, true);
    }
    if (purchase.isAutoRenewing) {
      return this.isApple
        ? this.sell(purchase.productId)
        : this.beginTerm(purchase);
    }
    if (!this.isApple) {
      this.purchases = this.purchases.filter(each => each !== purchase);
    }
  }

  private record(productId: string, purchaseState: Purchase['purchaseState']) {
    const id = `purchase-${++this.made}`;
    const purchase: Purchase = {
      id,
      transactionId: id,
      purchaseToken: id,
      productId,
      purchaseState,
      transactionDate: this.device.clock.now,
      quantity: 1,
      isAutoRenewing: true,
      ...(this.isApple
        ? {store: 'apple', renewalInfoIOS: {willAutoRenew: true}}
        : {store: 'google', isAcknowledgedAndroid: false}),
    };
    this.purchases.push(purchase);
    return purchase;
  }
}
