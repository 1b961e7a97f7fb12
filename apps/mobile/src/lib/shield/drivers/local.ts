import { isShielded } from '@pilfer/shared/lock';
import { appIdsOf, pickFromList } from '../selection';
import { parseStored } from '../stored';
import type { Driver, InstalledApp, Permission, Preview, ShieldCall } from '../types';

type Shelf = { getItem(key: string): string | null; setItem(key: string, value: string): void };

const PLAN_KEY = 'pilfer.preview.plan';
const PERMISSION_KEY = 'pilfer.preview.permission';

const pretend = (name: string, category: string): InstalledApp => ({
  id: `preview.${name.toLowerCase()}`,
  name,
  category,
  icon: null,
});

const PRETEND_APPS = [
  pretend('Scrollo', 'Social'),
  pretend('Natterbox', 'Social'),
  pretend('Selfiesta', 'Social'),
  pretend('Loopreel', 'Video'),
  pretend('Bingewell', 'Video'),
  pretend('Gemtumble', 'Games'),
  pretend('Kartwheel', 'Games'),
  pretend('Doomfeed', 'News'),
];

function memoryShelf(): Shelf {
  const items = new Map<string, string>();
  return { getItem: (key) => items.get(key) ?? null, setItem: (key, value) => void items.set(key, value) };
}

/** Locks a pretend phone, for the browser preview and for tests. */
export function createLocalDriver(shelf: Shelf = memoryShelf()): { driver: Driver; preview: Preview } {
  const calls: ShieldCall[] = [];
  let changed: (() => void) | undefined;

  function permission(): Permission {
    const saved = shelf.getItem(PERMISSION_KEY);
    return saved === 'granted' || saved === 'denied' ? saved : 'not-asked';
  }

  function setPermission(value: 'granted' | 'denied') {
    shelf.setItem(PERMISSION_KEY, value);
    changed?.();
  }

  const driver: Driver = {
    kind: 'local',
    read: async () => shelf.getItem(PLAN_KEY),
    write: async (json) => shelf.setItem(PLAN_KEY, json),
    health: async () => ({
      permission: permission(),
      missing: permission() === 'granted' ? [] : ['screen-time'],
      stalled: false,
      needsPick: false,
      details: { Locks: 'pretend apps only' },
    }),
    requestPermission: async () => {
      if (permission() === 'not-asked') setPermission('granted');
    },
    pickApps: (_current, choose) => pickFromList(PRETEND_APPS, choose),
    // The pretend phone has no settings to show, so the visit ends with the permission switched on.
    openSettings: async () => setPermission('granted'),
    watch: (listener) => void (changed = listener),
    record: (call) => void calls.push(call),
  };

  function opens(appId: string, now: number): boolean {
    const stored = parseStored(shelf.getItem(PLAN_KEY));
    if (!stored || permission() !== 'granted') return true;
    return !(appIdsOf(stored.token).includes(appId) && isShielded(stored.plan, now));
  }

  return { driver, preview: { apps: PRETEND_APPS, calls: () => [...calls], opens, setPermission } };
}
