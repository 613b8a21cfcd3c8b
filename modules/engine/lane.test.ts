import { Lane } from './lane';
import { death } from './protocol';

jest.useFakeTimers();
const seconds = (count) => jest.advanceTimersByTimeAsync(count * 1000);

function setUp(extras = {}) {
  const workers = [];
  const spawn = (say) => workers[workers.push({ say, post: jest.fn(), stop: jest.fn(async () => {}) }) - 1];
  const lane = new Lane({ spawn, ...extras });
  const outcomes = [];
  const call = (options?) =>
    lane.call('warmUp', [], options).then(
      (value) => outcomes.push(value),
      (error) => outcomes.push(error.message),
    );
  return { lane, workers, outcomes, call };
}

const result = (value) => ({ type: 'result', value });
const chunk = (ticket) => ({ type: 'chunk', chunk: { ticket } });

test('a death fails the running call alone, and the dead worker is heard no more', async () => {
  const { workers, outcomes, call } = setUp();
  call();
  call();

  workers[0].say(death('Gone'));
  await seconds(0);
  workers[0].say(result('late'));
  workers[1].say(result('second'));
  await seconds(0);

  expect(outcomes).toEqual(['Gone', 'second']);
});

test('a minute of silence is a hang, but not while the worker reports or the host sleeps', async () => {
  const [isAsleep, onHang] = [jest.fn(() => true), jest.fn()];
  const { workers, outcomes, call } = setUp({ isAsleep, onHang });
  call();
  await seconds(600);
  isAsleep.mockReturnValue(false);
  await seconds(50);
  workers[0].say({ type: 'alive', bytesWritten: 0 });
  await seconds(59);
  expect(outcomes).toEqual([]);

  await seconds(1);

  expect(outcomes).toEqual(['The engine hung']);
  expect(workers[0].stop).toHaveBeenCalled();
  expect(onHang).toHaveBeenCalled();
});

test('an idle worker is stopped, and only a call starts another', async () => {
  const { lane, workers, call } = setUp({ idleMs: 120_000 });
  call();
  workers[0].say(result('done'));
  await seconds(120);

  lane.forget('book');
  expect(workers).toHaveLength(1);
  expect(workers[0].stop).toHaveBeenCalled();

  call();
  expect(workers).toHaveLength(2);
});

test('an abort drops a waiting call, and lets a started one finish', async () => {
  const { workers, outcomes, call } = setUp();
  const stop = new AbortController();
  call({ signal: stop.signal });
  call({ signal: stop.signal });

  stop.abort();
  workers[0].say(result('first'));
  await seconds(0);

  expect(outcomes).toEqual(['The work was aborted', 'first']);
  expect(workers[0].post).toHaveBeenCalledTimes(1);
});

test('an interrupted call settles after the write in hand, and makes no other', async () => {
  const { workers, outcomes, call } = setUp();
  const stop = new AbortController();
  const store = jest.fn(() => new Promise((resolve) => setTimeout(resolve, 3000)));
  call({ signal: stop.signal, interrupt: true, store });
  ['a', 'b'].forEach((ticket) => workers[0].say(chunk(ticket)));
  await seconds(1);

  stop.abort();
  await seconds(1);
  expect(outcomes).toEqual([]);

  await seconds(1);
  expect(outcomes).toEqual(['The work was aborted']);
  expect(store).toHaveBeenCalledTimes(1);
});
