import type {Instant} from '../model/dates';
import type {Entitlement, PlanId, Reminder} from '../model/records';

export type Unsubscribe = () => void;

export interface Away {
  ms: number;
  /** The app left only for a prompt of its own, such as a permission or the payment sheet. */
  forPrompt: boolean;
}

export interface Clock {
  now(): Instant;
  /** The phone's IANA zone, read afresh. */
  zone(): string;
  /** Minutes ahead of UTC, for a zone whose name is unknown. */
  offset(): number;
  uses24Hours(): boolean;
  onForeground(listener: (away: Away) => void): Unsubscribe;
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
  /** Three beats, where the others have one. */
  change(): void;
}

export interface Sharing {
  /** Android never says whether anything was sent, so its answer is always "shared". */
  share(text: string): Promise<'shared' | 'copied' | 'cancelled'>;
}

export interface PickedFile {
  /** In bytes, where the file's provider says. */
  size: number | null;
  /** iOS rejects a file that is not text. */
  read(): Promise<string>;
}

export interface Files {
  save(name: string, text: string): Promise<'saved' | 'cancelled'>;
  /** Offers every file, whatever its name or type. Gives null on a cancel. */
  pick(): Promise<PickedFile | null>;
}

export type LocationResult =
  | {status: 'found'; lat: number; lng: number}
  | {status: 'denied' | 'timeout' | 'unavailable'};

export interface Locator {
  /** Asks for permission where needed, and reads the position once. Never rejects or hangs. */
  locate(): Promise<LocationResult>;
}

export interface Plan {
  id: PlanId;
  /** As the store writes it, with its currency. */
  price: string;
}

export type PurchaseResult =
  | {status: 'purchased'; entitlement: Entitlement}
  | {status: 'cancelled' | 'pending' | 'suspended' | 'refused'};

/** Each call rejects when the store is unreachable. */
export interface BillingService {
  /** True where no store stands behind the prices. */
  readonly isSample: boolean;
  getPlans(): Promise<Plan[]>;
  /** Takes the place of one that is still unanswered, which ends as cancelled. */
  purchase(planId: PlanId): Promise<PurchaseResult>;
  restore(): Promise<Entitlement>;
  getEntitlement(): Promise<Entitlement>;
  /** Opens the store's own subscription page. */
  manage(): Promise<void>;
  /** Every change that the store announces, the result of a `purchase` included. */
  onEntitlement(listener: (entitlement: Entitlement) => void): Unsubscribe;
}

export type ReminderTab = 'Today' | 'Prayer';

export interface ReminderMessage {
  title: string;
  body: string;
  tab: ReminderTab;
  /** Worth reading however late it comes, so it is never taken away as stale. */
  lasting?: boolean;
}

export interface WaitingReminder {
  id: string;
  fireAt: Instant;
  /** Empty where the reminder cannot be trusted to fire as it was asked to. */
  body: string;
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
  waiting(): Promise<WaitingReminder[]>;
  /** Leaves one that is already shown. */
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

type LogPlace =
  `${'storage' | 'billing' | 'reminders' | 'location' | 'haptics' | 'usage' | 'sharing' | 'copy' | 'screen'}.${string}`;

/** Never leaves the device, and never holds what the user wrote. */
export interface Log {
  error(place: LogPlace, error: unknown): void;
}

export interface Services {
  log: Log;
  clock: Clock;
  storage: KeyValueStore;
  /** Holds only a refusal of usage events, apart from the records so that it outlives them. */
  refusals: KeyValueStore;
  haptics: Haptics;
  locator: Locator;
  sharing: Sharing;
  /** Hands a web address to the phone's browser. */
  browse(address: string): Promise<void>;
  files: Files;
  billing: BillingService;
  reminders: Reminders;
  analytics: Analytics;
}
