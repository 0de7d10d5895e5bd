import AsyncStorage from '@react-native-async-storage/async-storage';
import { onlineManager } from '@tanstack/react-query';
import { ApiError } from './api';
import { createEditQueue, type Edit } from './editQueue';
import { openUserStorage } from './userStorage';

const edit = (id: string): Edit => ({ kind: 'transaction', id, change: { categoryId: 'lazer' } });
const failure = (status: number) => new ApiError('Recusado', status, 'any');
const never = () => new Promise<void>(() => {});
const pass = (ms = 0) => jest.advanceTimersByTimeAsync(ms);

/** The app starting on this phone for a user. */
function launch(userId: string, send = jest.fn().mockResolvedValue(undefined)) {
  const storage = openUserStorage(userId);
  const onDropped = jest.fn();
  const queue = createEditQueue(storage, { send, onDropped });
  const stop = queue.start();
  const sent = () => send.mock.calls.map(([{ id }]) => id);
  return { queue, storage, stop, sent, onDropped };
}

beforeEach(async () => {
  jest.useFakeTimers();
  onlineManager.setOnline(true);
  await AsyncStorage.clear();
});
afterEach(() => jest.clearAllTimers());

test('edits made offline survive a restart and go in order on reconnect', async () => {
  onlineManager.setOnline(false);
  const first = launch('ana');
  await Promise.all([first.queue.add(edit('a')), first.queue.add(edit('b'))]);
  first.stop();

  const second = launch('ana');
  await second.queue.add(edit('c'));
  expect(second.queue.waiting()).toEqual(['a', 'b', 'c'].map(edit));
  expect([...first.sent(), ...second.sent()]).toEqual([]);

  onlineManager.setOnline(true);
  await pass();
  expect(second.sent()).toEqual(['a', 'b', 'c']);
  expect(await second.storage.getItem('queue')).toBe('[]');
  second.stop();
});

test('an edit made just as the server goes down is not lost with the app', async () => {
  const first = launch('ana', jest.fn(never));
  await first.queue.add(edit('a'));
  await first.queue.add(edit('b'));
  expect(first.sent()).toEqual(['a']);
  first.stop();

  const second = launch('ana');
  await pass();
  expect(second.sent()).toEqual(['a', 'b']);
  second.stop();
});

test('a lost reply sends the same edit again, ever more slowly, before any later one', async () => {
  const send = jest.fn().mockRejectedValue(failure(0));
  const { queue, sent, stop } = launch('ana', send);
  await Promise.all([queue.add(edit('a')), queue.add(edit('b'))]);
  await pass(10 * 60_000);
  expect(new Set(sent())).toEqual(new Set(['a']));
  expect(sent().length).toBeLessThan(20);

  send.mockClear().mockResolvedValue(undefined);
  await pass(60_000);
  expect(sent()).toEqual(['a', 'b']);
  stop();
});

test.each([401, 408, 429, 500, 503])('a %i keeps the edit', async (status) => {
  const { queue, onDropped, stop } = launch('ana', jest.fn().mockRejectedValue(failure(status)));
  await queue.add(edit('a'));
  await pass(5_000);
  expect(queue.waiting()).toEqual([edit('a')]);
  expect(onDropped).not.toHaveBeenCalled();
  stop();
});

test.each([400, 404, 409])('a %i drops the edit, says so and goes on', async (status) => {
  const { queue, sent, onDropped, stop } = launch('ana', jest.fn().mockRejectedValueOnce(failure(status)));
  await Promise.all([queue.add(edit('a')), queue.add(edit('b'))]);
  await pass();
  expect(onDropped.mock.calls).toEqual([[edit('a'), failure(status)]]);
  expect(sent()).toEqual(['a', 'b']);
  expect(queue.waiting()).toEqual([]);
  stop();
});

test("another user on the same phone neither sees nor sends the first one's edits", async () => {
  const ana = launch('ana', jest.fn().mockRejectedValue(failure(401)));
  await ana.queue.add(edit('a'));
  await pass();
  ana.storage.close();
  ana.stop();

  const bia = launch('bia');
  await pass(120_000);
  expect(bia.queue.waiting()).toEqual([]);
  expect(bia.sent()).toEqual([]);
  expect(ana.sent()).toEqual(['a']);
  bia.stop();

  const anaAgain = launch('ana');
  await pass();
  expect(anaAgain.sent()).toEqual(['a']);
  anaAgain.stop();
});

test('an edit that could not be stored is refused, and the next one still goes', async () => {
  const { queue, sent, stop } = launch('ana');
  jest.mocked(AsyncStorage.setItem).mockRejectedValueOnce(new Error('Disk full'));
  await expect(queue.add(edit('a'))).rejects.toThrow();
  await queue.add(edit('b'));
  await pass();
  expect(sent()).toEqual(['b']);
  stop();
});

test("two tabs keep each other's edits, and one that wakes late repeats none", async () => {
  onlineManager.setOnline(false);
  const [one, other] = [launch('ana'), launch('ana', jest.fn().mockRejectedValue(failure(503)))];
  await other.queue.add(edit('a'));
  await one.queue.add(edit('b'));
  await other.queue.add(edit('c'));
  await pass();

  onlineManager.setOnline(true);
  await pass(120_000);
  expect(one.sent()).toEqual(['a', 'b', 'c']);
  expect(other.sent()).toEqual(['a']);
  expect(other.queue.waiting()).toEqual([]);
  [one, other].forEach(({ stop }) => stop());
});
