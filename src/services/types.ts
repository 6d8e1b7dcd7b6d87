import type {Instant} from '../model/dates';
import type {Entitlement, PlanId, Reminder} from '../model/records';

export type Unsubscribe = () => void;

export interface Clock {
  now(): Instant;
  /** The phone's IANA zone, read afresh. */
  zone(): string;
  uses24Hours(): boolean;
  onForeground(listener: () => void): Unsubscribe;
}

export interface KeyValueStore {
  getMany(keys: string[]): Promise<Record<string, string | null>>;
  /** One transaction: all of the entries are written, or none. */
  setMany(entries: Record<string, string>): Promise<void>;
  removeMany(keys: string[]): Promise<void>;
  getAllKeys(): Promise<string[]>;
  clear(): Promise<void>;
}

export interface Haptics {
  light(): void;
  strong(): void;
}

export type LocationResult =
  | {status: 'found'; lat: number; lng: number}
  | {status: 'denied' | 'timeout' | 'unavailable'};

export interface Locator {
  /** Asks for permission where needed, and reads the position once. Never rejects. */
  locate(): Promise<LocationResult>;
}

export interface Plan {
  id: PlanId;
  /** As the store writes it, with its currency. */
  price: string;
}

export type PurchaseResult =
  | {status: 'purchased'; entitlement: Entitlement}
  | {status: 'cancelled' | 'pending'};

/** Each call rejects when the store is unreachable or refuses. */
export interface BillingService {
  /** True where no store stands behind the prices. */
  readonly isSample: boolean;
  getPlans(): Promise<Plan[]>;
  purchase(planId: PlanId): Promise<PurchaseResult>;
  restore(): Promise<Entitlement>;
  getEntitlement(): Promise<Entitlement>;
  /** Opens the store's own subscription page. */
  manage(): Promise<void>;
  /** A purchase that settles outside a `purchase` call: a pending one, or a renewal. */
  onEntitlement(listener: (entitlement: Entitlement) => void): Unsubscribe;
}

export type ReminderTab = 'Today' | 'Prayer';

export interface ReminderMessage {
  title: string;
  body: string;
  tab: ReminderTab;
}

export interface ReminderAccess {
  allowed: boolean;
  /** False where the system may deliver reminders late. */
  exact: boolean;
}

export interface Reminders {
  /** False where nothing is ever shown, as in a browser. */
  readonly delivers: boolean;
  /** Never prompts. */
  access(): Promise<ReminderAccess>;
  requestAccess(): Promise<ReminderAccess>;
  openSettings(page: keyof ReminderAccess): Promise<void>;
  /** Gives the notification's id, or null where permission is lacking or the time has passed. */
  schedule(
    reminder: Reminder,
    fireAt: Instant,
    message: ReminderMessage,
  ): Promise<string | null>;
  cancel(osNotificationId: string): Promise<void>;
  /** Cancels those waiting and clears those shown. */
  cancelAll(): Promise<void>;
  /** A tap on a notification, the one that launched the app included. */
  onOpen(listener: (tab: ReminderTab) => void): Unsubscribe;
}

export type UsageEvent =
  | 'app_opened'
  | 'onboarding_finished'
  | 'library_item_opened'
  | 'paywall_shown'
  | 'purchase_completed'
  | 'purchase_restored';

export interface Analytics {
  /** False where events never leave the device. */
  readonly sends: boolean;
  track(name: UsageEvent): void;
}

export interface LogEntry {
  place: `${'storage' | 'billing' | 'reminders' | 'location' | 'copy' | 'screen'}.${string}`;
  kind: string;
}

/** Never leaves the device, and never holds what the user wrote. */
export interface Log {
  error(place: LogEntry['place'], error: unknown): void;
}

export interface Services {
  log: Log;
  clock: Clock;
  storage: KeyValueStore;
  /** Holds only a refusal of usage events, apart from the records so that it outlives them. */
  refusals: KeyValueStore;
  haptics: Haptics;
  locator: Locator;
  billing: BillingService;
  reminders: Reminders;
  analytics: Analytics;
}
