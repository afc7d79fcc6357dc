import { catalogue } from '../i18n/catalogue';
import { language } from '../i18n/translate';
import { createSerial } from '../lib/async/serial';
import { countBegun } from '../lib/schedule/lookup';
import type { VoyageRecord } from '../lib/schedule/plan';
import { widgetTimeline } from '../lib/widget/timeline';
import type { Core } from './core';

/** Hands the widget a new timeline when the active voyage changes or a watch begins. A failed handover is tried again. */
export function createWidgetStore({ services: { clock, widget }, lifecycle, voyages }: Core): void {
  const inTurn = createSerial();
  let handed: { record: VoyageRecord | null; watchesBegun: number } | undefined;

  const handOver = () =>
    inTurn(async () => {
      const record = voyages.active();
      if (record === undefined) return;
      const now = clock.now();
      const watchesBegun = countBegun(record?.plan.slots ?? [], now);
      if (handed?.record === record && handed.watchesBegun === watchesBegun) return;
      await widget.show(widgetTimeline(record, now, catalogue[language()].widget));
      handed = { record, watchesBegun };
    });

  voyages.onChange(handOver);
  lifecycle.on('upkeep', handOver);
}
