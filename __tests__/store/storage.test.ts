import { DAY_MS, HOUR_MS, MINUTE_MS } from '../../src/lib/time/spans';
import { addVoyage, DEPARTURE, edited, openPhone } from '../support/voyages';

const recordOf = (phone, id) => phone.app.voyages.state.getState().records[id];
const trouble = (phone) => phone.app.vault.state.getState();
const isOurs = (key) => /^(settings|voyages|voyage\/.*\/(head|plan))/.test(key);
const refuse = () => {
  throw new Error('Storage refused');
};

async function reopen(phone) {
  await phone.restart();
  await phone.open();
}

/** Three days under way, five hours in, with a second voyage in the list. */
async function atSea() {
  const phone = await openPhone();
  await phone.app.settings.patch({ leadMin: 15 });
  const draftId = await addVoyage(phone, { name: 'Next summer', start: false, endAt: DEPARTURE + DAY_MS });
  const id = await addVoyage(phone, { endAt: DEPARTURE + 3 * DAY_MS });
  await phone.lock();
  await phone.services.clock.advanceTo(DEPARTURE + 5 * HOUR_MS);
  await phone.open();
  return { phone, id, draftId, store: phone.services.keyValue };
}

const benLeaves = (phone, id) => edited(phone, id, { kind: 'leave', id: recordOf(phone, id).crew[1].id });

/** Runs `trial` with the first, then the second, then each further storage call going wrong, until none is left. */
async function eachCall(operations, trial) {
  let count = 0;
  for (let reached = true; reached; count++) {
    let seen = 0;
    const isDue = (operation, key) => operations.includes(operation) && isOurs(key) && seen++ >= count;
    await trial(isDue);
    reached = seen > count;
  }
  expect(count).toBeGreaterThan(4);
}

test('a voyage, the list and the settings come back whole after a restart', async () => {
  const { phone, id } = await atSea();
  const before = await benLeaves(phone, id);
  await reopen(phone);
  expect(phone.app.voyages.active()).toEqual(before);
  expect(phone.app.voyages.list.getState().summaries.map(({ name, crewCount }) => [name, crewCount])).toEqual([
    ['Next summer', 4],
    ['Kiel to Bergen', 3],
  ]);
  expect(phone.app.settings.state.getState().leadMin).toBe(15);
});

test('start-up reads no voyage but the active one', async () => {
  const { phone, id, store } = await atSea();
  const read = [];
  store.intercept = (operation, key) => read.push(operation === 'keys' ? 'voyage/all' : key);
  await reopen(phone);
  const voyagesRead = new Set(read.filter((key) => key.startsWith('voyage/')).map((key) => key.split('/')[1]));
  expect([...voyagesRead]).toEqual([id]);
});

test('the largest voyage has no large key, and a swap writes only its own days', async () => {
  const phone = await openPhone();
  const crew = Array.from({ length: 60 }, (_, index) => `Sailor ${index}`);
  const id = await addVoyage(phone, { crew, watchHours: 2, watchSize: 4, endAt: DEPARTURE + 366 * DAY_MS });
  const { keyValue } = phone.services;
  expect(Math.max(...[...keyValue.data.values()].map((text) => text.length))).toBeLessThan(200_000);

  const written = [];
  keyValue.intercept = (operation, key) => operation === 'set' && key.includes('/plan/') && written.push(key);
  await edited(phone, id, { kind: 'swap', slots: [DEPARTURE + 100 * DAY_MS, DEPARTURE + 100 * DAY_MS + 2 * HOUR_MS] });
  expect(written).toHaveLength(2);
  expect([...keyValue.data.keys()].filter((key) => key.includes('/plan/'))).toHaveLength(368);
});

test('dying at any write leaves the voyage as it was before the action, or as it is after', () =>
  eachCall(['set', 'remove'], async (isDue) => {
    const { phone, id, store } = await atSea();
    const before = recordOf(phone, id);
    store.intercept = (operation, key) => isDue(operation, key) && refuse();
    const after = await benLeaves(phone, id);
    await phone.restart();
    store.intercept = () => undefined;
    await phone.open();

    const found = phone.app.voyages.active();
    expect([before, after]).toContainEqual(found);
    const listed = phone.app.voyages.list.getState().summaries.find((summary) => summary.id === id);
    expect(listed.crewCount).toBe(found.crew.filter((member) => member.leftAt === null).length);
    expect(trouble(phone)).toEqual({ unsaved: [], unreadable: [], setAside: [] });
  }));

test('any write that fails is shown, and stored when it is retried', () =>
  eachCall(['set', 'remove'], async (isDue) => {
    const { phone, id, store } = await atSea();
    let failed = false;
    store.intercept = (operation, key) => isDue(operation, key) && !failed && (failed = true) && refuse();
    const after = await benLeaves(phone, id);
    expect(trouble(phone).unsaved).toHaveLength(failed ? 1 : 0);
    await phone.services.clock.advanceTo(phone.services.clock.now() + MINUTE_MS);
    expect(trouble(phone).unsaved).toEqual([]);
    await reopen(phone);
    expect(phone.app.voyages.active()).toEqual(after);
  }));

test('any record that cannot be read is named, is not lost, and costs no alert', async () => {
  const sample = await atSea();
  const keysOf = ({ store, draftId }) => [...store.data.keys()].filter((key) => isOurs(key) && !key.includes(draftId));
  for (let index = 0; index < keysOf(sample).length; index++) {
    const scene = await atSea();
    const { phone, store } = scene;
    const key = keysOf(scene)[index];
    const text = store.data.get(key);
    const alertIds = async () => (await phone.services.notifier.pending()).map((alert) => alert.id);
    const alerts = await alertIds();

    store.intercept = (operation, asked) => operation === 'get' && asked === key && refuse();
    await reopen(phone);
    await phone.app.settings.patch({ theme: 'red' });
    expect(trouble(phone).unreadable).toEqual([key]);
    expect(store.data.get(key)).toBe(text);
    expect(await alertIds()).toEqual(expect.arrayContaining(alerts));

    store.intercept = () => undefined;
    await phone.app.lifecycle.upkeep();
    expect(trouble(phone).unsaved).toEqual([]);
    expect(phone.app.settings.state.getState()).toMatchObject({ leadMin: 15, theme: 'red' });
    await reopen(phone);
    expect(phone.app.voyages.active().plan.slots).toHaveLength(24);
    expect(phone.app.voyages.list.getState().summaries).toHaveLength(2);
  }
});

test.each([
  ['cut short', (text) => text.slice(0, 40)],
  ['of the wrong shape', () => '{"v":1,"data":{"slots":7}}'],
  ['from a newer version', (text) => text.replace('"v":1', '"v":99')],
])('a coming day that is %s is set aside and planned again', async (_, damage) => {
  const { phone, id, store } = await atSea();
  const key = [...store.data.keys()].find((one) => one.startsWith(`voyage/${id}/plan/2027-06-03`));
  const damaged = damage(store.data.get(key));
  store.data.set(key, damaged);
  await reopen(phone);

  expect(trouble(phone).setAside).toEqual([key]);
  const { slots } = phone.app.voyages.active().plan;
  expect(slots.map((slot) => slot.startAt)).toEqual(slots.map((_slot, index) => DEPARTURE + index * 3 * HOUR_MS));
  await benLeaves(phone, id);
  expect(Object.values(await phone.app.vault.setAsideCopies())).toEqual([damaged]);
});

test('damage that is found with no screen is told at the next opening, until it is acknowledged', async () => {
  const { phone, store } = await atSea();
  store.data.set('settings', 'rubbish');
  await phone.restart();
  await phone.deliver([]);
  await reopen(phone);
  expect(trouble(phone).setAside).toEqual(['settings']);
  await phone.app.vault.acknowledgeSetAside();
  await reopen(phone);
  expect(trouble(phone).setAside).toEqual([]);
});

test('a damaged list is rebuilt from the voyages', async () => {
  const { phone, id, store } = await atSea();
  store.data.set('voyages', '[]');
  await reopen(phone);
  await reopen(phone);
  expect(phone.app.voyages.list.getState().summaries).toHaveLength(2);
  expect(phone.app.voyages.active().voyage.id).toBe(id);
});

test('a list that could not be read at first is read again, and its notice goes', async () => {
  const { phone, id, store } = await atSea();
  const stored = phone.app.voyages.list.getState();
  store.intercept = (operation, key) => operation === 'get' && key === 'voyages' && refuse();
  await reopen(phone);
  await phone.app.lifecycle.upkeep();
  expect(phone.app.voyages.active().voyage.id).toBe(id);
  expect(trouble(phone).unreadable).toEqual(['voyages']);

  store.intercept = () => undefined;
  await phone.app.lifecycle.upkeep();
  expect(trouble(phone)).toEqual({ unsaved: [], unreadable: [], setAside: [] });
  expect(phone.app.voyages.list.getState()).toEqual(stored);
});

test('alerts go back to the followed voyage when the list can be read again, also on a locked phone', async () => {
  const phone = await openPhone();
  const { keyValue, notifier, clock } = phone.services;
  const id = await addVoyage(phone, { me: 'Ben' });
  const ours = await notifier.pending();
  // A newer voyage from a file, under way but not joined, is the one that a rebuilt list takes for active.
  const record = recordOf(phone, id);
  const [anna] = record.crew;
  const voyage = {
    ...record.voyage,
    id: phone.services.device.newId(),
    meMemberId: anna.id,
    updatedAt: clock.now() + 1,
  };
  await phone.app.voyages.put({ ...record, voyage });
  keyValue.intercept = (operation, key) => operation === 'get' && key === 'voyages' && refuse();
  await reopen(phone);
  await phone.app.voyages.open(id);
  expect(await notifier.pending()).not.toEqual(ours);

  await phone.lock();
  keyValue.intercept = () => undefined;
  await phone.app.lifecycle.upkeep();
  expect(phone.app.voyages.active().voyage.id).toBe(id);
  expect(await notifier.pending()).toEqual(ours);
});

test('a voyage with a damaged head does not open, and the others do', async () => {
  const { phone, id, draftId, store } = await atSea();
  store.data.set(`voyage/${id}/head`, '{}');
  await reopen(phone);
  expect(await phone.app.voyages.open(id)).toBeUndefined();
  expect((await phone.app.voyages.open(draftId)).voyage.name).toBe('Next summer');
  expect(trouble(phone).setAside).toEqual([`voyage/${id}/head`]);
});

test('deleting leaves nothing of the voyage, even if the process dies half-way', async () => {
  const { phone, id, draftId, store } = await atSea();
  store.intercept = (operation) => operation === 'remove' && refuse();
  await phone.app.voyages.remove(id);
  await phone.restart();
  store.intercept = () => undefined;
  await phone.open();
  expect([...store.data].filter(([key, text]) => key.includes(id) || text.includes(id))).toEqual([]);
  expect(phone.app.voyages.list.getState().summaries.map((summary) => summary.id)).toEqual([draftId]);
  expect(await phone.services.notifier.pending()).toEqual([]);
});
