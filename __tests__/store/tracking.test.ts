import { loggingHealth } from '../../src/lib/log/health';
import { drainPromises } from '../../src/services/clock/localClock';
import { fixAt, minutes } from '../lib/log/sailing';
import { addVoyage, edited, openPhone } from '../support/voyages';

const purpose = (phone) => phone.services.locator.task?.purpose;

test('the task runs from the start of a voyage to its end', async () => {
  const phone = await openPhone();
  const id = await addVoyage(phone, { start: false });
  expect(purpose(phone)).toBeUndefined();
  await edited(phone, id, { kind: 'start', departNow: false });
  expect(purpose(phone)).toBe('log');
  await edited(phone, id, { kind: 'end' });
  expect(purpose(phone)).toBeUndefined();
});

test('neither the setting nor deleting the voyage touches the anchor watch', async () => {
  const phone = await openPhone();
  const id = await addVoyage(phone);
  await phone.app.settings.patch({ backgroundTracking: false });
  await drainPromises();
  expect(purpose(phone)).toBeUndefined();
  await phone.app.tracking.want('anchor', true);
  expect(purpose(phone)).toBe('anchor');
  await phone.app.settings.patch({ backgroundTracking: true });
  await phone.app.voyages.remove(id);
  expect(purpose(phone)).toBe('anchor');
  await phone.app.tracking.want('anchor', false);
  expect(purpose(phone)).toBeUndefined();
});

test('a task that died is started again on the next return, and never from the background', async () => {
  const phone = await openPhone();
  await addVoyage(phone);
  await phone.restart();
  phone.services.locator.task = null;
  await phone.deliver([fixAt(0)]);
  expect(purpose(phone)).toBeUndefined();
  await phone.open();
  expect(purpose(phone)).toBe('log');
});

test('a task is left running while storage cannot be read', async () => {
  const phone = await openPhone();
  await addVoyage(phone);
  await phone.restart();
  phone.services.keyValue.intercept = () => {
    throw new Error('Locked');
  };
  await phone.deliver([fixAt(0)]);
  expect(purpose(phone)).toBe('log');
});

test('the task starts once location is allowed', async () => {
  const phone = await openPhone();
  const { locator } = phone.services;
  locator.allowed.foreground = 'refused';
  await addVoyage(phone);
  expect(phone.app.tracking.state.getState().task).toBe('failed');
  await phone.app.tracking.allow('foreground');
  expect(locator.shown).toEqual(['app']);
  locator.allowed.foreground = 'granted';
  await phone.open();
  expect(phone.app.tracking.state.getState().task).toBe('running');
});

test('with background tracking off, an open app still follows the boat', async () => {
  const phone = await openPhone();
  await phone.app.settings.patch({ backgroundTracking: false });
  const id = await addVoyage(phone);
  phone.services.locator.answer = fixAt(2);
  await phone.services.clock.advanceTo(minutes(2));
  expect((await phone.app.logbook.read(id)).log.track).toHaveLength(1);
});

test('the anchor hears first, and neither a failure nor a slow log holds the other up', async () => {
  const phone = await openPhone();
  const heard = [];
  phone.app.tracking.onFixes('anchor', async () => {
    heard.push('anchor');
    throw new Error('Broken');
  });
  phone.app.tracking.onFixes('log', () => new Promise(() => heard.push('log')));
  for (const minute of [0, 1]) {
    void phone.deliver([fixAt(minute)]);
    await drainPromises();
  }
  expect(heard).toEqual(['anchor', 'log', 'anchor']);
});

test('a single position is never a cached one', async () => {
  const phone = await openPhone();
  phone.services.locator.answer = fixAt(-2);
  expect(await phone.app.tracking.locate()).toBeNull();
  phone.services.locator.answer = fixAt(0);
  expect(await phone.app.tracking.locate()).toEqual(fixAt(0));
});

test.each([
  ['working', {}, {}],
  ['whileInUse', { always: false }, {}],
  ['silent', { always: false }, { silentMs: 11 * 60_000 }],
  ['failed', {}, { taskFailed: true }],
  ['foregroundOnly', {}, { backgroundTracking: false }],
  ['approximate', { precise: false }, {}],
  ['notAllowed', { foreground: 'refused', precise: false }, { taskFailed: true }],
  ['switchedOff', { switchedOn: false }, { taskFailed: true }],
])('the status is %s', (health, access, facts) => {
  const well = { backgroundTracking: true, taskFailed: false, worksLocked: true, silentMs: 0 };
  const allowed = { foreground: 'granted', always: true, precise: true, switchedOn: true };
  expect(loggingHealth({ ...well, ...facts, access: { ...allowed, ...access } })).toBe(health);
});
