import { fixEast, phoneAtAnchor, second } from '../support/anchorage';
import { addVoyage, edited } from '../support/voyages';

const DRAG = 'Anchor dragging';
const LOST = 'No GPS position';

let phone;
beforeEach(async () => (phone = await phoneAtAnchor()));

const logged = async (id) =>
  (await phone.app.logbook.read(id)).log.entries.filter(({ kind }) => kind === 'anchorAlarm');
const failing = (operations) => {
  phone.services.keyValue.intercept = (operation) => {
    if (operations.includes(operation)) throw new Error('Disk full');
  };
};

describe('with the phone locked', () => {
  beforeEach(() => phone.arm());

  test('an hour of holding is silent', async () => {
    await phone.lie(20, 5, 3600, 20);
    expect([phone.heard(), phone.isLoud()]).toEqual([[], false]);
    expect(phone.services.locator.task.purpose).toBe('anchor');
  });

  test('a drag sounds the siren and a notification every half minute, within the budget', async () => {
    await phone.lie(45, 5, 65);
    expect(phone.isLoud()).toBe(true);
    expect(phone.heard()).toEqual([
      [10, DRAG],
      [40, DRAG],
    ]);
    expect(phone.services.notifier.fired()[0].body).toBe(
      'The boat is 45\u00a0m from the anchor. The radius is 30\u00a0m.',
    );
    await phone.app.anchor.test.begin();
    expect(await phone.waiting()).toHaveLength(3);
  });

  test('a drag in the middle of a batch is not lost, and a repeated batch counts once', async () => {
    await phone.wait(20);
    await Promise.all([phone.deliver([fixEast(45, second(5))]), phone.deliver([fixEast(45, second(5))])]);
    expect(phone.isLoud()).toBe(false);
    await phone.deliver([fixEast(45, second(10)), fixEast(10, second(15))]);
    expect(phone.isLoud()).toBe(true);
  });

  test('dismissing gives two minutes of silence', async () => {
    await phone.lie(45, 5, 10);
    await phone.app.anchor.dismiss('drag');
    expect(phone.services.notifier.shown()).toEqual([]);
    await phone.lie(45, 15, 125);
    expect([phone.heard(), phone.isLoud()]).toEqual([[[10, DRAG]], false]);
    await phone.lie(45, 130);
    expect(phone.isLoud()).toBe(true);
    expect(phone.history()).toEqual([[10, 'drag']]);
  });

  test('losing the GPS sounds after two minutes, and goes on after a drag alarm is dismissed', async () => {
    await phone.lie(45, 5, 10);
    await phone.wait(130);
    await phone.app.anchor.dismiss('drag');
    expect(phone.isLoud()).toBe(true);
    expect(phone.services.notifier.shown()).toEqual(['anchor-gpsLost']);
    expect(await phone.waiting()).toMatchObject([{ title: LOST }]);
    expect(phone.history()).toEqual([
      [10, 'drag'],
      [130, 'gpsLost'],
    ]);
  });

  test('a low battery sounds until the phone is plugged in', async () => {
    phone.services.power.set({ percent: 15, charging: false });
    await phone.lie(10, 5, 15);
    expect([phone.heard(), phone.isLoud()]).toEqual([[[15, 'Battery low']], true]);
    phone.services.power.set({ charging: true });
    await phone.lie(10, 20, 30);
    expect(phone.isLoud()).toBe(false);
  });

  test('the test alarm sounds even where timers are frozen, and ending it leaves a real alarm on', async () => {
    await phone.app.anchor.test.begin();
    phone.services.clock.dropTimers();
    await phone.lie(45, 10);
    expect([phone.heard(), phone.isLoud()]).toEqual([[[8, 'Test alarm']], true]);
    await phone.lie(45, 15);
    await phone.app.anchor.test.end();
    expect(phone.isLoud()).toBe(true);
  });

  test('a clock that is set back hides neither a drag nor a loss', async () => {
    await phone.lie(10, 5, 30);
    phone.services.clock.set(second(-3600));
    await phone.lie(45, -3595, -3580);
    expect(phone.isLoud()).toBe(true);
    await phone.wait(-3460);
    expect(phone.history().map(([, kind]) => kind)).toEqual(['drag', 'gpsLost']);
  });

  test('stopping ends every sound, notification and the task, for good', async () => {
    await phone.lie(45, 5, 10);
    await Promise.all([phone.deliver([fixEast(45, second(11))]), phone.app.anchor.stop()]);
    expect([phone.isLoud(), await phone.waiting(), phone.services.locator.task]).toEqual([false, [], null]);
    await phone.restart();
    await phone.open();
    expect(phone.app.anchor.state.getState()).toMatchObject({ watch: null, broken: false });
  });
});

describe('when the process is killed', () => {
  test('the blind spell is told even if a fix overtakes the opening', async () => {
    await phone.arm();
    await phone.lie(10, 5);
    await phone.restart();
    await phone.wait(50);
    await Promise.all([phone.open(), phone.deliver([fixEast(10, second(50))])]);
    expect(phone.watch().blind).toEqual({ from: second(5), to: second(50) });
  });

  beforeEach(() => phone.arm());

  test('the system sounds the loss and keeps on, and the watch then says how long it was blind', async () => {
    await phone.lie(10, 5, 30);
    await phone.restart();
    await phone.wait(500);
    expect(phone.heard()).toEqual([150, 180, 330, 480].map((at) => [at, LOST]));
    await phone.open();
    expect([phone.history(), phone.isLoud()]).toEqual([[[150, 'gpsLost']], true]);
    await phone.lie(10, 505);
    expect(phone.watch().blind).toEqual({ from: second(30), to: second(505) });
  });

  test('a drag alarm keeps coming each minute, and can be dismissed in the next process', async () => {
    await phone.lie(45, 5, 10);
    await phone.restart();
    await phone.wait(100);
    expect(phone.heard()).toEqual([
      [10, DRAG],
      [70, DRAG],
    ]);
    await phone.open();
    expect(phone.isLoud()).toBe(true);
    await phone.app.anchor.dismiss('drag');
    expect([phone.isLoud(), phone.services.notifier.shown()]).toEqual([false, []]);
  });

  test('after every fix, the count and the trail are kept, and no blindness is claimed', async () => {
    for (const [seconds, metres] of [
      [5, 10],
      [10, 45],
      [10, 45],
    ]) {
      await phone.restart();
      await phone.lie(metres, seconds);
    }
    expect(phone.isLoud()).toBe(false);
    await phone.restart();
    await phone.lie(45, 15);
    expect([phone.isLoud(), phone.watch().blind]).toEqual([true, null]);
    expect(phone.app.anchor.trail.state.getState().points).toHaveLength(2);
  });
});

describe('with a voyage', () => {
  test('each episode writes one log entry, through re-sounding and restarts', async () => {
    const id = await addVoyage(phone);
    await phone.arm();
    await phone.lie(45, 5, 10);
    await phone.restart();
    await phone.lie(45, 15);
    await phone.app.anchor.dismiss('drag');
    await phone.lie(45, 20, 140);
    await phone.app.anchor.dismiss('drag');
    await phone.lie(10, 145, 205);
    await phone.lie(45, 210, 215);
    expect((await logged(id)).map(({ at }) => at)).toEqual([second(10), second(215)]);
  });

  test('ending and deleting it leave the watch running', async () => {
    const id = await addVoyage(phone);
    await phone.arm();
    await edited(phone, id, { kind: 'end' });
    await phone.app.voyages.remove(id);
    await phone.restart();
    await phone.open();
    expect(phone.services.locator.task.purpose).toBe('anchor');
    await phone.lie(45, 5, 10);
    expect([phone.isLoud(), phone.history()]).toEqual([true, [[10, 'drag']]]);
  });
});

describe('when storage fails', () => {
  test('past alarms that could not be read at the start are read later', async () => {
    await addVoyage(phone);
    await phone.arm();
    await phone.lie(45, 5, 10);
    await phone.restart();
    failing(['get']);
    await phone.open();
    failing([]);
    await phone.app.lifecycle.upkeep();
    expect([phone.history(), phone.app.vault.state.getState().unreadable]).toEqual([[[10, 'drag']], []]);
  });

  test('the alarm sounds without it, and the entry is written once it works', async () => {
    const id = await addVoyage(phone);
    failing(['get', 'set', 'keys']);
    await phone.arm();
    await phone.lie(45, 5, 10);
    expect([phone.heard(), phone.isLoud()]).toEqual([[[10, DRAG]], true]);
    failing([]);
    await phone.lie(45, 15);
    expect(await logged(id)).toHaveLength(1);
  });

  test('a write that hangs does not hold up the next fix', async () => {
    await phone.arm();
    phone.services.keyValue.set = () => new Promise(() => undefined);
    await phone.wait(10);
    for (const seconds of [5, 10]) void phone.deliver([fixEast(45, second(seconds))]);
    await phone.wait(11);
    expect(phone.isLoud()).toBe(true);
  });

  test('a watch that cannot be read keeps its notifications, says so, and resumes when it can', async () => {
    await phone.arm();
    await phone.restart();
    failing(['get']);
    await phone.open();
    expect(phone.app.anchor.state.getState().broken).toBe(true);
    expect(await phone.waiting()).toHaveLength(2);
    failing([]);
    await phone.lie(45, 5, 10);
    expect([phone.app.anchor.state.getState().broken, phone.isLoud()]).toEqual([false, true]);
  });

  test('a damaged watch sounds as lost, and can be stopped', async () => {
    await phone.arm();
    phone.services.keyValue.data.set('anchor/watch', '{"v":1,"data":{"lat"');
    await phone.restart();
    await phone.lie(10, 5, 120);
    expect(phone.heard()).toEqual([[120, LOST]]);
    await phone.open();
    expect(phone.app.anchor.state.getState().broken).toBe(true);
    await phone.app.anchor.stop();
    expect(await phone.waiting()).toEqual([]);
  });
});

describe('when the phone refuses', () => {
  const refuse = () => Promise.reject(new Error('Refused'));

  test('the siren, the notification still sounds', async () => {
    Object.assign(phone.services.siren, { start: refuse, prepare: refuse });
    await phone.arm();
    await phone.lie(45, 5, 10);
    expect(phone.heard()).toEqual([[10, DRAG]]);
  });

  test('a notification, the siren still sounds, the checks say so, and it is tried again', async () => {
    const { post } = phone.services.notifier;
    phone.services.notifier.post = refuse;
    await phone.arm();
    await phone.lie(45, 5, 10);
    expect([phone.isLoud(), phone.app.anchor.checks.state.getState().gaps]).toEqual([true, ['signals']]);
    phone.services.notifier.post = post;
    await phone.lie(45, 15);
    expect([phone.heard(), phone.app.anchor.checks.state.getState().gaps]).toEqual([[[15, DRAG]], []]);
  });
});
