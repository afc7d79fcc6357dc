import { resolve } from 'node:path';

import { z } from 'zod';

import { HOUR_MS } from '../../src/lib/time/spans';
import { isTimeZone } from '../../src/lib/time/zone';
import { createLocalServices } from '../../src/services/localServices';
import { createLocalPhone } from '../../src/store/localPhone';
import { readFixes } from './readFixes';
import { readResult } from './readResult';
import { scenarioSchema } from './scenario';
import { createSkipper } from './skipper';

type Step = { at: number; run: () => Promise<unknown> };

/** Runs one scenario, as JSON, on a phone in memory. Its `fixes` path is relative to `folder`. */
export async function runScenario(json: unknown, folder: string) {
  const parsed = scenarioSchema.safeParse(json);
  if (!parsed.success) throw new Error(z.prettifyError(parsed.error));
  const scenario = parsed.data;
  const { voyage, events, until = Infinity } = scenario;
  const fixes = scenario.fixes ? readFixes(resolve(folder, scenario.fixes)) : [];

  const beginning = voyage ? voyage.startAt - HOUR_MS : Math.min(...events.map(({ at }) => at));
  const services = createLocalServices(beginning);
  const { clock, crashes, device } = services;
  if (voyage && isTimeZone(voyage.timeZone)) device.zone = voyage.timeZone;
  const phone = createLocalPhone(beginning, services);
  const skipper = createSkipper(phone);

  await phone.open();
  await phone.app.entitlement.buy();
  await phone.app.settings.patch({ leadMin: scenario.leadMin });
  const planned = await skipper.plan(scenario);

  if (!voyage || until !== Infinity) {
    await phone.lock();
    const inApp = (at: number, action: () => Promise<unknown>): Step => ({
      at,
      run: () => phone.open().then(action).then(phone.lock),
    });
    const steps = events.map((event) => inApp(event.at, () => skipper.act(event)));
    if (voyage && planned) steps.unshift(inApp(voyage.startAt, skipper.start));
    // A fix that is older than the one before it arrives at once.
    let arrival = beginning;
    for (const fix of fixes) steps.push({ at: (arrival = Math.max(arrival, fix.at)), run: () => phone.deliver([fix]) });

    for (const step of steps.filter(({ at }) => at <= until).sort((a, b) => a.at - b.at)) {
      await clock.advanceTo(step.at);
      await step.run();
    }
    if (until !== Infinity) await clock.advanceTo(until);
    await phone.open();
  }

  const result = await readResult(phone, await skipper.record());
  if (crashes.reported.length > 0) throw crashes.reported[0];
  return { error: skipper.error(), ...result };
}
