import { createLocalPhone } from '../../src/store/localPhone';
import { draft, hour, id } from '../lib/schedule/ship';

async function atSea() {
  const phone = createLocalPhone(hour(0));
  await phone.open();
  const { voyage, crew } = draft(3, { details: { B: { emoji: '🐙' } } });
  const voyageId = await phone.app.voyages.create(voyage, crew);
  const edit = (change) => phone.app.voyages.edit(voyageId, change);
  await edit({ kind: 'generate' });
  const beforeStart = phone.services.widget.frameAt(hour(0));
  await edit({ kind: 'start', departNow: false });
  const bodyAt = (hours) => phone.services.widget.frameAt(hour(hours)).body;
  return { phone, voyageId, edit, bodyAt, beforeStart, show: jest.spyOn(phone.services.widget, 'show') };
}

test('starting a voyage fills the widget, which then moves on without the app', async () => {
  const { phone, bodyAt, beforeStart } = await atSea();
  expect(beforeStart.body).toBe('No active voyage');
  expect(phone.services.widget.frameAt(hour(4))).toEqual({
    fromMs: hour(3),
    heading: 'On watch',
    body: '🐙\u00a0B',
    countdownLabel: 'Next change in',
    countdownToMs: hour(6),
  });
  expect(bodyAt(95)).toBe('🐙\u00a0B');
  expect(bodyAt(96)).toBe('Open the app for the next watches');
});

test('a swap and a new name reach it, and two alike stay apart', async () => {
  const { edit, bodyAt } = await atSea();
  await edit({ kind: 'swap', slots: [hour(3), hour(6)] });
  expect(bodyAt(4)).toBe('⚓\u00a0C');
  await edit({ kind: 'editMember', id: id('C'), changes: { name: 'A' } });
  expect(bodyAt(4)).toBe('⚓\u00a0A 2');
});

test.each([
  ['Ending', ({ edit }) => edit({ kind: 'end' })],
  ['Deleting', ({ phone, voyageId }) => phone.app.voyages.remove(voyageId)],
])('%s the voyage empties it', async (_, act) => {
  const sea = await atSea();
  await act(sea);
  expect(sea.bodyAt(4)).toBe('No active voyage');
});

test('it is left alone within a watch and when another voyage changes, and renewed at the next watch', async () => {
  const { phone, show } = await atSea();
  await phone.app.voyages.create(draft(2).voyage);
  await phone.services.clock.advanceTo(hour(0.1));
  expect(show).not.toHaveBeenCalled();
  phone.services.clock.set(hour(3));
  await phone.app.lifecycle.upkeep();
  expect(show.mock.calls.map(([frames]) => frames[0].fromMs)).toEqual([hour(3)]);
});

test('a process with no screen extends it, in the language of the phone', async () => {
  const { phone } = await atSea();
  phone.services.device.language = 'de';
  phone.services.clock.set(hour(95));
  await phone.restart();
  await phone.app.lifecycle.upkeep();
  expect(phone.services.widget.frameAt(hour(100))).toMatchObject({ heading: 'Auf Wache' });
});

test('while storage cannot be read it keeps what it has', async () => {
  const { phone, show } = await atSea();
  phone.services.keyValue.intercept = () => {
    throw new Error('Storage is locked');
  };
  await phone.restart();
  await phone.open();
  expect(show).not.toHaveBeenCalled();
});

test('a failed handover is reported and tried again, and the edit still counts', async () => {
  const { phone, edit, bodyAt, show } = await atSea();
  const failure = new Error('No room');
  show.mockRejectedValueOnce(failure);
  expect(await edit({ kind: 'swap', slots: [hour(3), hour(6)] })).toMatchObject({ ok: true });
  expect(phone.services.crashes.reported).toEqual([failure]);
  await phone.app.lifecycle.upkeep();
  expect(bodyAt(4)).toBe('⚓\u00a0C');
});
