import { warningText } from '../../src/i18n/scheduleWords';
import { ALERT_PREFIX } from '../../src/lib/alerts/wantedAlerts';
import { METRES_PER_NM } from '../../src/lib/geo/position';
import { emptyLog } from '../../src/lib/log/log';
import type { VoyageRecord } from '../../src/lib/schedule/plan';
import { planWarnings } from '../../src/lib/schedule/warnings';
import type { LocalPhone } from '../../src/store/localPhone';

const iso = (at: number) => new Date(at).toISOString().replace('.000Z', 'Z');

export async function readResult({ app, services }: LocalPhone, record: VoyageRecord | undefined) {
  const names = new Map(record?.crew.map(({ id, name }) => [id, name]));
  const nameOf = (id: string | null) => (id === null ? null : (names.get(id) ?? null));
  const { log } = record ? await app.logbook.read(record.voyage.id) : { log: emptyLog() };
  const totals = record && (await app.logbook.totals(record.voyage.id));
  const pending = await services.notifier.pending();

  return {
    warnings: record
      ? planWarnings(record, services.clock.now()).map((warning) => warningText(warning, record, services.device.zone))
      : [],
    slots: (record?.plan.slots ?? []).map((slot) => ({
      startAt: iso(slot.startAt),
      endAt: iso(slot.endAt),
      members: slot.memberIds.map(nameOf),
      galley: nameOf(slot.galleyMemberId),
    })),
    days: (record?.plan.days ?? []).map((day) => ({
      date: day.date,
      galley: nameOf(day.galleyMemberId),
      bosun: nameOf(day.bosunMemberId),
    })),
    alerts: pending.filter(({ id }) => id.startsWith(ALERT_PREFIX)).map(({ at }) => ({ at: iso(at) })),
    log: log.entries.map(({ at, kind, position }) => ({
      at: iso(at),
      kind,
      lat: position?.lat ?? null,
      lon: position?.lon ?? null,
    })),
    distanceNm: (totals?.distanceM ?? 0) / METRES_PER_NM,
    alarms: app.anchor.state
      .getState()
      .history.filter(({ kind }) => kind !== 'battery')
      .map(({ at, kind }) => ({ at: iso(at), kind })),
  };
}
