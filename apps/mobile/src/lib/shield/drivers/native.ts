import type { Obstacle, Selection, ShieldModule } from '../../../../modules/shield';
import { ShieldError } from '../error';
import { pickFromList } from '../selection';
import type { Driver } from '../types';

/** Given one more of a kind, iOS silently shields none of them. */
const IOS_LIMIT = 50;

const OBSTACLES: Record<Obstacle, string> = {
  'no-passcode': 'Screen Time needs a passcode on this iPhone. Set one in the phone’s settings, then try again.',
  offline: 'Screen Time needs a connection for this one step. Connect, then try again.',
  account: 'Screen Time needs this iPhone to be signed in to iCloud. Sign in, then try again.',
  managed: 'A parent, school or workplace manages Screen Time on this iPhone, so Pilfer cannot lock apps.',
};

function withinIosLimit(selection: Selection | null): Selection | null {
  for (const kind of ['apps', 'categories', 'sites'] as const) {
    if (selection && selection[kind] > IOS_LIMIT) {
      throw new ShieldError(
        `An iPhone can guard ${IOS_LIMIT} ${kind}, and you picked ${selection[kind]}. Pick fewer, or a whole category.`,
      );
    }
  }
  return selection;
}

const failsWith = (message: string) => (cause: unknown) => Promise.reject(new ShieldError(message, { cause }));

export function createNativeDriver(native: ShieldModule): Driver {
  const pickerFailed = failsWith('The list of apps would not open. Try again.');
  return {
    kind: 'native',
    read: () => native.read(),
    write: (json) =>
      native.write(json).catch(failsWith('Your phone would not set up the lock, so nothing has changed. Try again.')),
    health: () => native.health(),
    async requestPermission() {
      const obstacle = await native
        .requestPermission()
        .catch(failsWith('Your phone could not ask for the permission. Turn it on in the phone’s settings.'));
      if (obstacle) throw new ShieldError(OBSTACLES[obstacle]);
    },
    pickApps: async (current, choose) =>
      native.platform === 'ios'
        ? withinIosLimit(await native.presentPicker(current?.token ?? null, IOS_LIMIT).catch(pickerFailed))
        : pickFromList(await native.listApps().catch(pickerFailed), choose),
    openSettings: (page) =>
      native.openSettings(page).catch(failsWith('That page would not open. Look for Pilfer in the phone’s settings.')),
    watch: (listener) => void native.addListener('onChange', listener),
  };
}
