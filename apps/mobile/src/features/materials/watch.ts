import { prepareWriter } from '@pilfer/shared/writer';
import { CallFailure } from '@/lib/api/failure';
import type { AppState, AppStore } from '@/store/types';
import { fetchPictures } from './pictures';
import { queueDelayed } from './slice';
import { NO_CONNECTION } from './status';
import { drainUploads } from './uploads';
import { writeMissingBanks } from './writing';

const FIRST_WAIT_MS = 2000;
const LONGEST_WAIT_MS = 120_000;
const IDLE_MS = 3000;

/** Runs `work` whenever one of `inputsOf` changes while online, never twice at once, and backs off when it fails. */
function keepUp(store: AppStore, inputsOf: (state: AppState) => unknown[], work: () => Promise<void>) {
  let seen: unknown[] = [];
  let timer: ReturnType<typeof setTimeout> | undefined;
  let wait = FIRST_WAIT_MS;
  let running = false;
  let stopped = false;

  async function run() {
    clearTimeout(timer);
    running = true;
    try {
      await work();
      wait = FIRST_WAIT_MS;
    } catch {
      if (!stopped) timer = setTimeout(() => look(true), wait);
      wait = Math.min(wait * 2, LONGEST_WAIT_MS);
    }
    running = false;
    look();
  }

  function look(due = false) {
    if (running || stopped) return;
    const state = store.getState();
    const inputs = [state.sync.online, state.records.tables.account, ...inputsOf(state)];
    const changed = inputs.some((input, at) => input !== seen[at]);
    seen = inputs;
    if ((due || changed) && state.sync.online) void run();
  }

  const unsubscribe = store.subscribe(() => look());
  look();
  return () => {
    stopped = true;
    unsubscribe();
    clearTimeout(timer);
  };
}

const reasonFor = (error: unknown) =>
  error instanceof CallFailure && error.status !== null ? `${error.message} It will be sent again.` : NO_CONNECTION;

export function watchIntake(store: AppStore) {
  async function upload() {
    try {
      await store.dispatch(drainUploads());
      store.dispatch(queueDelayed(null));
    } catch (error) {
      store.dispatch(queueDelayed(reasonFor(error)));
      throw error;
    }
  }
  const stops = [
    keepUp(store, ({ records }) => [records.tables.upload], upload),
    keepUp(
      store,
      ({ records: { tables } }) => [tables.material, tables.bank, tables.notes, tables.processing],
      () => store.dispatch(fetchPictures()),
    ),
  ];
  void store.dispatch(writeMissingBanks());
  // On the web the writer's tagger is a separate download, which pasting offline needs. A phone's bundle holds it.
  const idle =
    process.env.EXPO_OS === 'web' ? setTimeout(() => prepareWriter().catch(() => undefined), IDLE_MS) : undefined;
  return () => {
    clearTimeout(idle);
    stops.forEach((stop) => stop());
  };
}
