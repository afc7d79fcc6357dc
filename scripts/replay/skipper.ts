import { refusalText } from '../../src/i18n/scheduleWords';
import type { Edit } from '../../src/lib/schedule/edit';
import { freeAvatars } from '../../src/lib/voyage/avatars';
import { newSetup } from '../../src/lib/voyage/setup';
import { aboard } from '../../src/lib/voyage/voyage';
import type { LocalPhone } from '../../src/store/localPhone';
import type { Scenario, ScenarioEvent, ScenarioMember } from './scenario';

/** Does through the stores what a user would do through the screens, and remembers the first refusal. */
export function createSkipper(phone: LocalPhone) {
  const { device, clock } = phone.services;
  let voyageId: string | undefined;
  let error: string | null = null;

  const record = async () => (voyageId ? phone.app.voyages.open(voyageId) : undefined);
  const idOf = async (name: string) => aboard((await record())?.crew ?? []).find((one) => one.name === name)?.id ?? '';

  async function edit(change: Edit): Promise<boolean> {
    const before = await record();
    if (!before) throw new Error(`A scenario without a voyage cannot ${change.kind}`);
    const outcome = await phone.app.voyages.edit(before.voyage.id, change);
    if (!outcome.ok) error ??= refusalText(outcome.refusal, before, device.zone);
    return outcome.ok;
  }

  async function join(people: ScenarioMember[]) {
    const emoji = freeAvatars((await record())?.crew ?? [], people.length);
    const members = people.map((person, index) => ({ ...person, id: device.newId(), emoji: emoji[index] ?? '⛵' }));
    return edit({ kind: 'join', members });
  }

  return {
    record,
    error: () => error,

    async plan({ voyage, crew, me }: Scenario): Promise<boolean> {
      if (!voyage) return false;
      voyageId = await phone.app.voyages.create({ ...newSetup(device.zone, clock.now()), name: 'Replay' });
      const entered = (await edit({ kind: 'configure', changes: voyage })) && (await join(crew));
      if (entered && me) await phone.app.voyages.markMe(voyageId, await idOf(me));
      return entered && edit({ kind: 'generate' });
    },

    start: () => edit({ kind: 'start', departNow: false }),

    async act(event: ScenarioEvent): Promise<unknown> {
      switch (event.do) {
        case 'join':
          return join([event.member]);
        case 'leave':
          return edit({ kind: 'leave', id: await idOf(event.name) });
        case 'standDown':
          return edit({ kind: 'standDown', id: await idOf(event.name), until: event.until, relieveNow: false });
        case 'swap':
          return edit({ kind: 'swap', slots: event.slots });
        case 'regenerate':
          return edit({ kind: 'generate' });
        case 'setTimeZone':
          return edit({ kind: 'configure', changes: { timeZone: event.timeZone } });
        case 'endVoyage':
          return edit({ kind: 'end' });
        case 'dropAnchor':
          return phone.app.anchor.arm({ lat: event.lat, lon: event.lon, radiusM: event.radiusM });
        case 'restart':
          return phone.restart().then(phone.open);
      }
    },
  };
}
