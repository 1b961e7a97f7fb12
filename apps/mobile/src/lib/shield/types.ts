import type { LockPlan, Schedule } from '@pilfer/shared/lock';
import type { Grant, Health, InstalledApp, Permission, Selection, SettingsPage } from '../../../modules/shield';

export type { Grant, Health, InstalledApp, Permission, Selection, SettingsPage };

/** Shows the app's own picker. Resolves with the chosen ids, or null when cancelled. */
export type ChooseApps = (apps: InstalledApp[]) => Promise<string[] | null>;

export type ShieldStatus = Health & {
  driver: 'native' | 'local' | 'missing';
  /** As stored. `planInForce` gives what the phone enforces. */
  plan: LockPlan;
  token: string | null;
};

/** Times are epoch milliseconds. Repeating a call changes nothing. A `ShieldError` is worded for the student. */
export type Shield = {
  /** Android goes through each missing settings page in turn, and stops at the first that is left off. */
  requestPermission(): Promise<Permission>;
  /** iOS presents the system picker and ignores `choose`. Null when cancelled. Nothing changes until `apply`. */
  pickApps(current: Selection | null, choose: ChooseApps): Promise<Selection | null>;
  /** Turns the locks on. */
  apply(token: string, schedule: Schedule): Promise<void>;
  /** Earns the local date that ends at `until`. */
  lift(until: number): Promise<void>;
  /** Starts a focus block. */
  hold(until: number): Promise<void>;
  /** Takes the block's one trip out. */
  pause(until: number): Promise<void>;
  /** Ends a focus block early. */
  release(): Promise<void>;
  /** Turns the locks off and ends any block. Earned dates stay. */
  clear(): Promise<void>;
  /** As `clear`, and forgets the apps, the schedule and the earned dates. */
  erase(): Promise<void>;
  status(): Promise<ShieldStatus>;
  openSettings(page: SettingsPage): Promise<void>;
  /** Calls back when `status` may have changed, though not as time passes. Returns the way to stop. */
  onChange(listener: () => void): () => void;
};

/** What differs between iOS, Android and the preview. It stores the plan and decides nothing about it. */
export type Driver = {
  kind: ShieldStatus['driver'];
  read(): Promise<string | null>;
  write(json: string): Promise<void>;
  health(): Promise<Health>;
  requestPermission(): Promise<void>;
  pickApps: Shield['pickApps'];
  openSettings: Shield['openSettings'];
  watch(listener: () => void): void;
  record?(call: ShieldCall): void;
};

export type ShieldCall = { method: keyof Shield; args: unknown[] };

/** The pretend phone behind the local driver. */
export type Preview = {
  apps: InstalledApp[];
  calls(): ShieldCall[];
  opens(appId: string, now: number): boolean;
  /** 'denied' revokes the permission and fails every request, until 'granted' is set. */
  setPermission(permission: 'granted' | 'denied'): void;
};
