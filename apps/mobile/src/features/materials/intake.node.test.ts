import { randomUUID } from 'node:crypto';
import { LIMITS } from '@pilfer/shared/schemas';
import { afterEach, expect, test, vi } from 'vitest';
import { CallFailure } from '@/lib/api/failure';
import { commit } from '@/store/records';
import { openPhone } from '@/test/memoryPhone';
import { addPasted, deleteMaterial, saveText } from './actions';
import { pagesCovered } from './coverage';
import { checkPhotos, checkSize } from './fileChecks';
import { readBestPages } from './ownReading';
import { selectSlotsUsed } from './selectors';
import { selectStatus } from './status';
import { drainUploads, queueFiles, retryMaterial } from './uploads';
import { watchIntake } from './watch';
import { writeMissingBanks } from './writing';

vi.mock('@/lib/recogniser', () => ({ recogniseLines: async () => NOTES.split('\n') }));

const courseId = randomUUID();
const NOTES = `Organelles
- Nucleus: holds the DNA and directs the cell
- Ribosome: builds proteins from amino acids
- Lysosome: digests waste with enzymes
- Chloroplast: traps light to make glucose`;

const accepted = async ({ data }) => ({
  ...JSON.parse(data.get('material')),
  ...{ status: 'extracting', error: null, pagesRead: 13, pageCount: 38, pageImages: [], figures: [] },
  writing: { state: 'none', done: 0, total: 0, error: null },
});
const queuePdf = (phone, fingerprint = 'a') =>
  phone.dispatch(
    queueFiles({ courseId, kind: 'pdf', title: 'Lecture.pdf', fingerprint }, [
      { uri: 'cache:1', type: 'application/pdf' },
    ]),
  );
const setAccount = (phone, keptLocal = []) => {
  const row = {
    id: 'only',
    accountId: randomUUID(),
    email: 'a@example.com',
    state: 'signed-in',
    cursor: null,
    keptLocal,
  };
  return phone.dispatch(commit(() => [{ table: 'account', row }]));
};

async function phoneWithPdf(call) {
  const phone = await openPhone({ api: () => ({ call }) });
  await setAccount(phone);
  const id = await queuePdf(phone);
  return { phone, id, status: () => selectStatus(phone.getState(), id) };
}

afterEach(() => vi.useRealTimers());

test('the queue backs off while the server is silent, and outlasts a restart', async () => {
  vi.useFakeTimers();
  const silent = vi.fn().mockRejectedValue(new CallFailure('unreachable', 'Needs connection.'));
  const { phone, id, status } = await phoneWithPdf(silent);
  const stop = watchIntake(phone);
  await vi.advanceTimersByTimeAsync(15_000);
  stop();
  expect(silent).toHaveBeenCalledTimes(4);
  expect(status().detail).toBe('Waiting for connection');

  const restarted = await openPhone({ disk: phone.disk, api: () => ({ call: accepted }) });
  await restarted.dispatch(drainUploads());
  expect(selectStatus(restarted.getState(), id).detail).toBe('Reading page 14 of 38');
  expect(phone.disk.files.size).toBe(0);
});

test('a refused upload frees its slot and waits for Retry', async () => {
  const call = vi.fn(accepted).mockRejectedValueOnce(new CallFailure('refused', 'No.', 400));
  const { phone, id, status } = await phoneWithPdf(call);
  await phone.dispatch(drainUploads());
  expect(status()).toEqual({ stage: 'failed', detail: 'No.' });
  expect(selectSlotsUsed(phone.getState())).toBe(0);
  await phone.dispatch(retryMaterial(id));
  await phone.dispatch(drainUploads());
  expect(status().stage).toBe('working');
  expect(call).toHaveBeenCalledTimes(2);
});

test('a material kept on the phone is not uploaded', async () => {
  const call = vi.fn(accepted);
  const { phone, id } = await phoneWithPdf(call);
  await setAccount(phone, [id]);
  await phone.dispatch(drainUploads());
  expect(call).not.toHaveBeenCalled();
});

test('a late reply for a deleted material is thrown away', async () => {
  const { phone, id } = await phoneWithPdf(async (request) => {
    await phone.dispatch(deleteMaterial(id));
    return accepted(request);
  });
  await phone.dispatch(drainUploads());
  expect([phone.tables().processing, phone.tables().upload, phone.disk.files.size]).toEqual([{}, {}, 0]);
});

test('a batch stops at the free limit', async () => {
  const phone = await openPhone();
  for (const fingerprint of 'abcde') await queuePdf(phone, fingerprint);
  await expect(queuePdf(phone, 'f')).rejects.toThrow('holds 5 materials');
});

test('notes that a crash left without questions get them at launch', async () => {
  const phone = await openPhone();
  const count = await phone.dispatch(addPasted({ courseId, kind: 'text', title: 'Cells', fingerprint: 'a' }, NOTES));
  const [id] = Object.keys(phone.tables().bank);
  phone.disk.entries.delete(`pilfer/bank/${id}`);
  const restarted = await openPhone({ disk: phone.disk });
  await restarted.dispatch(writeMissingBanks());
  expect(count).toBeGreaterThan(0);
  expect(restarted.tables().bank[id].questions).toEqual(phone.tables().bank[id].questions);
}, 30_000);

test('an iPhone reads a scan itself, and writes questions once the text is confirmed', async () => {
  const phone = await openPhone();
  const photos = [{ uri: 'cache:1', type: 'image/jpeg' }];
  const id = await phone.dispatch(queueFiles({ courseId, kind: 'scan', title: 'Scan', fingerprint: 'a' }, photos));
  await vi.waitFor(() => expect(selectStatus(phone.getState(), id).stage).toBe('review'));
  expect(phone.tables().bank).toEqual({});
  expect(Object.values(phone.getState().records.outbox)).toEqual([{ table: 'material', id }]);

  const doubted = { id, courseId, by: 'reader', pages: [{ number: 1, text: 'Orga~', needsReview: true }] };
  await phone.dispatch(commit(({ stamp }) => [{ table: 'notes', row: { ...doubted, stamp: stamp() } }], 'server'));
  const pages = await phone.dispatch(readBestPages(phone.tables().notes[id]));
  expect(pages[0].text).toBe(NOTES);
  await phone.dispatch(saveText(phone.tables().material[id], pages));
  expect(selectStatus(phone.getState(), id).stage).toBe('ready');
}, 30_000);

test('limits are inclusive, and say by how much they are passed', () => {
  const photos = (count, side = 100) => Array.from({ length: count }, () => ({ width: side, height: side }));
  expect(() => checkSize(LIMITS.fileBytes)).not.toThrow();
  expect(() => checkSize(LIMITS.fileBytes * 1.1)).toThrow('2 MB over');
  expect(() => checkPhotos(photos(50))).not.toThrow();
  expect(() => checkPhotos(photos(51))).toThrow('1 photo over');
  expect(() => checkPhotos(photos(1, 30_000))).toThrow('30000 by 30000');
});

test('pages are listed as ranges', () => {
  expect(pagesCovered([7, 1, 2, 3, 3, 9, 10].map((page) => ({ source: { page } })))).toBe('1–3, 7, 9–10');
});
