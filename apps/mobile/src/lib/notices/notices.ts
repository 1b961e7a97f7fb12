import type { Event } from '@notifee/react-native';
import { NativeModules } from 'react-native';
import { shieldModule } from '../../../modules/shield';
import { createTurns } from '../turns';
import { type Notice, NOTICE_IDS, noticesDue } from './due';
import type { Notices, NoticeTarget } from './types';

type Notifee = typeof import('@notifee/react-native');

// Importing Notifee throws in a build that lacks its native half.
// eslint-disable-next-line @typescript-eslint/no-require-imports
const library: Notifee | null = NativeModules.NotifeeApiModule ? require('@notifee/react-native') : null;

const listeners = new Set<(target: NoticeTarget) => void>();
let unheard: NoticeTarget | null = null;
const inTurn = createTurns();

function opened(target: NoticeTarget) {
  unheard = listeners.size === 0 ? target : null;
  listeners.forEach((listener) => listener(target));
}

if (library) {
  const onEvent = async ({ type, detail }: Event) => {
    if (type === library.EventType.PRESS) opened(detail.notification?.data?.target === 'session' ? 'session' : 'today');
  };
  library.default.onForegroundEvent(onEvent);
  library.default.onBackgroundEvent(onEvent);
}

// Android's Study button opens pilfer://session. An iOS shield can open no link, so it leaves a request instead.
if (shieldModule?.platform === 'ios') {
  const ios = shieldModule;
  const lookForRequest = async () => {
    if (await ios.takeStudyRequest().catch(() => false)) opened('session');
  };
  ios.addListener('onChange', lookForRequest);
  void lookForRequest();
}

async function post({ default: notifee, AndroidImportance, TriggerType }: Notifee, notice: Notice) {
  const channelId = await notifee.createChannel(
    notice.quiet
      ? { id: 'relock', name: 'Daily lock', importance: AndroidImportance.LOW }
      : { id: 'focus', name: 'Focus blocks', importance: AndroidImportance.HIGH, sound: 'default' },
  );
  await notifee.createTriggerNotification(
    {
      id: notice.id,
      title: notice.title,
      body: notice.body,
      data: { target: notice.target },
      android: { channelId, smallIcon: 'pilfer_notice', pressAction: { id: 'default' } },
      ios: notice.quiet ? { interruptionLevel: 'passive' } : { sound: 'default' },
    },
    // No exact alarm, so Android may hold it back while the phone sleeps.
    { type: TriggerType.TIMESTAMP, timestamp: notice.at },
  );
}

async function replacePending(notifee: Notifee, due: Notice[]) {
  await notifee.default.cancelTriggerNotifications([...NOTICE_IDS]);
  await Promise.allSettled(due.map((notice) => post(notifee, notice)));
}

export const notices: Notices = {
  async askPermission() {
    if (!library) return false;
    const settings = await library.default.requestPermission().catch(() => null);
    return settings !== null && settings.authorizationStatus >= library.AuthorizationStatus.AUTHORIZED;
  },
  async schedule(plan, now) {
    if (!library) return;
    await inTurn(() => replacePending(library, noticesDue(plan, now))).catch(() => undefined);
  },
  onOpen(listener) {
    listeners.add(listener);
    if (unheard) listener(unheard);
    unheard = null;
    return () => void listeners.delete(listener);
  },
};
