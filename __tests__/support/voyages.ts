import { freeAvatars } from '../../src/lib/voyage/avatars';
import { newSetup } from '../../src/lib/voyage/setup';
import { createLocalPhone } from '../../src/store/localPhone';

/** 12:00 in Stockholm. */
export const DEPARTURE = Date.parse('2027-06-01T10:00:00Z');

export async function edited(phone, id, edit) {
  const outcome = await phone.app.voyages.edit(id, edit);
  if (!outcome.ok) throw new Error(`Refused: ${JSON.stringify(outcome.refusal)}`);
  return outcome.record;
}

/**
 * Makes and plans a voyage that leaves at the phone's time, on 3 h watches with no planned end unless `setup` says
 * otherwise. A member of `crew` is a name or some details. Returns its id.
 */
export async function addVoyage(
  phone,
  { crew = ['Anna', 'Ben', 'Cleo', 'Dan'], me = '', start = true, ...setup } = {},
) {
  const { clock, device } = phone.services;
  const usual = { ...newSetup(device.timeZone(), clock.now()), name: 'Kiel to Bergen', startAt: clock.now() };
  const id = await phone.app.voyages.create({ ...usual, ...setup });
  const emoji = freeAvatars([], crew.length);
  const members = crew.map((member, index) => ({
    id: device.newId(),
    emoji: emoji[index],
    role: 'crew',
    onWatchList: true,
    onGalleyList: true,
    ...(typeof member === 'string' ? { name: member } : member),
  }));
  await edited(phone, id, { kind: 'join', members });
  await edited(phone, id, { kind: 'generate' });
  if (me) await phone.app.voyages.markMe(id, members.find(({ name }) => name === me).id);
  if (start) await edited(phone, id, { kind: 'start', departNow: false });
  return id;
}

/** A phone in Stockholm at DEPARTURE, with the app open. */
export async function openPhone(at = DEPARTURE) {
  const phone = createLocalPhone(at);
  phone.services.device.zone = 'Europe/Stockholm';
  await phone.restart();
  await phone.open();
  return phone;
}
