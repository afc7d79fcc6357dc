import { createStore } from 'zustand/vanilla';

import { createSerial } from '../../lib/async/serial';
import { applyEdit } from '../../lib/schedule/applyEdit';
import type { Edit, Outcome } from '../../lib/schedule/edit';
import { emptyPlan, type VoyageRecord } from '../../lib/schedule/plan';
import { keepRolling, mendHoles } from '../../lib/schedule/rolling';
import { summarise } from '../../lib/voyage/summary';
import type { CrewMember, VoyageSetup } from '../../lib/voyage/voyage';
import type { Services } from '../../services/services';
import type { Lifecycle } from '../lifecycle';
import { createListeners } from '../listeners';
import type { Vault } from '../storage/vault';
import { createVoyageIndex } from './voyageIndex';
import { createVoyageShelf, type ShelfReading } from './voyageShelf';

type VoyageState = {
  /** The voyages that have been opened. */
  records: Record<string, VoyageRecord>;
  /** True while planning takes long enough to notice. */
  planning: boolean;
};

export function createVoyageStore(deps: { services: Services; vault: Vault; lifecycle: Lifecycle }) {
  const { services, vault, lifecycle } = deps;
  const { clock, crashes, device } = services;
  const shelf = createVoyageShelf(vault, clock);
  const index = createVoyageIndex(vault, shelf);
  const state = createStore<VoyageState>(() => ({ records: {}, planning: false }));
  const listeners = createListeners<[id: string]>(crashes);
  const inTurn = createSerial();
  let glance: VoyageRecord | undefined;

  const held = (id: string | null) => (id === null ? undefined : state.getState().records[id]);
  function hold(record: VoyageRecord) {
    if (glance?.voyage.id === record.voyage.id) glance = undefined;
    state.setState(({ records }) => ({ records: { ...records, [record.voyage.id]: record } }));
  }

  /** Runs one change at a time. Listeners hear of it after its turn, so they may call back in. */
  async function change<Result>(id: string, job: () => Promise<Result>): Promise<Result> {
    const snapshot = () => [held(id), index.state.getState().activeId] as const;
    let changed = false;
    const result = await inTurn(async () => {
      const [record, activeId] = snapshot();
      const value = await job();
      const [recordAfter, activeIdAfter] = snapshot();
      changed = record !== recordAfter || activeId !== activeIdAfter;
      return value;
    });
    if (changed) await listeners.tell(id);
    return result;
  }

  async function commit(record: VoyageRecord, activate = false) {
    hold(record);
    await Promise.all([shelf.save(record), index.put(summarise(record), activate)]);
  }

  async function load(id: string): Promise<VoyageRecord | undefined> {
    const known = held(id);
    if (known) return known;
    const reading = await shelf.load(id);
    if (typeof reading === 'string') return undefined;
    hold(reading.whole ? reading.record : await lifecycle.pace(mendHoles(reading.record, clock.now())));
    // A process that died between the head and the list left the list behind.
    const summary = summarise(reading.record);
    const listed = index.state.getState().summaries.find((one) => one.id === id);
    if (JSON.stringify(listed) !== JSON.stringify(summary)) await index.put(summary);
    return held(id);
  }

  async function mustLoad(id: string): Promise<VoyageRecord> {
    const record = await load(id);
    if (!record) throw new Error('The voyage is not open');
    return record;
  }

  async function loadActive() {
    await index.load();
    const { activeId } = index.state.getState();
    if (!activeId) return;
    await inTurn(async () => {
      if (!held(activeId)) glance = await shelf.glance(activeId);
      if (!glance) await load(activeId);
    });
  }

  const roll = (id: string) =>
    change(id, async () => {
      const record = await load(id);
      const rolled = record && (await lifecycle.pace(keepRolling(record, clock.now())));
      if (rolled && rolled !== record) await commit(rolled);
      return rolled;
    });

  lifecycle.on('load', loadActive);
  lifecycle.on('upkeep', async () => {
    await index.load();
    const { activeId } = index.state.getState();
    if (activeId) await roll(activeId);
  });

  return {
    state,
    list: index.state,
    /** `after` is undefined once the voyage is deleted. The action that caused the change waits for its listeners. */
    onChange: (listener: (id: string, after: VoyageRecord | undefined) => unknown) =>
      listeners.add((id) => listener(id, held(id))),

    /** Null if there is none. Undefined if storage cannot tell yet: then leave alerts and tracking as they are. */
    active(): VoyageRecord | null | undefined {
      const { known, activeId } = index.state.getState();
      return known && activeId === null ? null : held(activeId);
    },

    /** The days around now of a long active voyage, until the first upkeep has read it whole. For the dashboard alone. */
    glanceAt: (id: string) => (glance?.voyage.id === id ? glance : undefined),

    /** Loads a voyage and brings its schedule up to date. Undefined if it cannot be read. */
    open: roll,

    /** Reads a voyage for a file or a backup. */
    async read(id: string): Promise<ShelfReading> {
      const reading = await inTurn(() => shelf.peek(id));
      const record = held(id);
      return record && typeof reading !== 'string' ? { record, whole: reading.whole } : reading;
    },

    async create(setup: VoyageSetup, crew: CrewMember[] = []): Promise<string> {
      const id = device.newId();
      const now = clock.now();
      const fresh = { status: 'draft', startedAt: null, endedAt: null, meMemberId: null } as const;
      const voyage = { ...setup, ...fresh, id, createdAt: now, updatedAt: now };
      await change(id, () => commit({ voyage, crew, plan: emptyPlan() }));
      return id;
    },

    /** Starting a voyage makes it the active one. */
    edit: (id: string, edit: Edit): Promise<Outcome> =>
      change(id, async () => {
        const work = applyEdit(await mustLoad(id), edit, clock.now());
        const outcome = await lifecycle
          .pace(work, () => state.setState({ planning: true }))
          .finally(() => state.setState({ planning: false }));
        if (outcome.ok) await commit(outcome.record, edit.kind === 'start');
        return outcome;
      }),

    markMe: (id: string, meMemberId: string | null) =>
      change(id, async () => {
        const record = await mustLoad(id);
        await commit({ ...record, voyage: { ...record.voyage, meMemberId } });
      }),

    /** Stores a voyage from a file, in place of any with its id. It does not become the active one. */
    put: (record: VoyageRecord) =>
      change(record.voyage.id, async () => {
        if (index.state.getState().summaries.some(({ id }) => id === record.voyage.id)) await load(record.voyage.id);
        await commit(record);
      }),

    /** Makes a voyage that is under way the active one on this phone, in place of any other. */
    async follow(id: string) {
      await roll(id);
      await change(id, async () => index.put(summarise(await mustLoad(id)), true));
    },

    async remove(id: string) {
      await change(id, async () => {
        await load(id);
        const removal = index.remove(id);
        state.setState(({ records: { [id]: _removed, ...records } }) => ({ records }));
        await removal;
      });
    },
  };
}
