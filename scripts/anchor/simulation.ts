// Seeded nights at anchor, judged by the app's decision and by the bare rule (two fixes outside in a row).
import { decide } from '../../src/lib/anchor/decide';
import { beginWatch, soundingAlarms } from '../../src/lib/anchor/watch';
import { displaced, type Fix, METRES_PER_NM, metresBetween } from '../../src/lib/geo/position';

export const CIRCLE = { lat: 59.3, lon: 18.7, radiusM: 50 };
export const DUSK = Date.UTC(2027, 5, 1, 20);
export const DRAG_STARTS_S = 300;
const RODE_M = 32;

type Night = { seed: number; seconds: number; stepS: number; glitches: boolean; dragKn?: number };

function seededRandom(seed: number) {
  let state = Math.imul(seed, 0x9e3779b1) >>> 0;
  return (least = 0, most = 1) => {
    state = (Math.imul(state, 1664525) + 1013904223) >>> 0;
    return least + (state / 2 ** 32) * (most - least);
  };
}

/** The boat sheers about on its chain while the wind veers, and the receiver wanders by a few metres. */
export function simulateNight({ seed, seconds, stepS, glitches, dragKn = 0 }: Night): Fix[] {
  const random = seededRandom(seed);
  const fixes: Fix[] = [];
  const wander = { east: 0, north: 0 };
  const memory = Math.exp(-stepS / 30);
  const nudge = () => (random(-1, 1) + random(-1, 1) + random(-1, 1)) * 3 * Math.sqrt(1 - memory ** 2);
  const downwindDeg = random(0, 360);
  let windDeg = downwindDeg;
  let glitch = { untilS: 0, spoil: (fix: Fix) => fix };

  function nextGlitch(s: number) {
    const [kind, towardDeg] = [random(), random(0, 360)];
    const off = (metres: number, accuracyM: number) => (fix: Fix) => ({
      ...fix,
      ...displaced(fix, towardDeg, metres),
      accuracyM,
    });
    // A reflection, with a confident accuracy. One in twenty outlasts the hold, which no rule can tell from a drag.
    if (kind < 0.45)
      return { untilS: s + random(1, random() < 0.05 ? 30 : 14), spoil: off(random(55, 250), random(5, 30)) };
    // A position from a mast ashore.
    if (kind < 0.8) return { untilS: s + random(5, 90), spoil: off(random(300, 1500), random(300, 2000)) };
    if (kind < 0.9) return { untilS: s + random(1, 15), spoil: (fix: Fix) => ({ ...fix, lat: 0, lon: 0 }) };
    // A position cached on the way in.
    return { untilS: s + random(1, 15), spoil: (fix: Fix) => ({ ...off(400, 5)(fix), at: DUSK - 600_000 }) };
  }

  for (let s = stepS; s <= seconds; s += stepS) {
    windDeg += random(-1, 1) * Math.sqrt(stepS);
    wander.east = wander.east * memory + nudge();
    wander.north = wander.north * memory + nudge();
    const draggedM = (Math.max(0, s - DRAG_STARTS_S) * dragKn * METRES_PER_NM) / 3600;
    const anchor = displaced(CIRCLE, downwindDeg, draggedM);
    const boat = displaced(anchor, windDeg + 35 * Math.sin(s / 25), RODE_M * (0.9 + 0.1 * Math.sin(s / 11)));
    const fix = {
      ...displaced(displaced(boat, 90, wander.east), 0, wander.north),
      at: DUSK + s * 1000,
      accuracyM: random(3, 10),
    };
    if (glitches && s >= glitch.untilS && random() < stepS / 900) glitch = nextGlitch(s);
    fixes.push(s < glitch.untilS ? glitch.spoil(fix) : fix);
  }
  return fixes;
}

/** The seconds after dusk at which a drag alarm begins, with a crew that dismisses each at once. */
export function alarmsOfTheApp(fixes: Fix[], stepS: number): number[] {
  let watch = beginWatch('night', CIRCLE, null, DUSK);
  return fixes.flatMap((fix, i) => {
    const s = (i + 1) * stepS;
    watch = decide(watch, { type: 'fix', fix }, DUSK + s * 1000);
    if (!soundingAlarms(watch).includes('drag')) return [];
    watch = decide(watch, { type: 'dismiss', kind: 'drag' }, DUSK + s * 1000);
    return [s];
  });
}

/** The same for the bare rule, which is given the same two minutes of quiet after each alarm. */
export function alarmsOfTheBareRule(fixes: Fix[], stepS: number): number[] {
  let [streak, quietUntilS] = [0, 0];
  return fixes.flatMap((fix, i) => {
    const s = (i + 1) * stepS;
    streak = metresBetween(CIRCLE, fix) > CIRCLE.radiusM + Math.min(fix.accuracyM ?? 0, 20) ? streak + 1 : 0;
    if (streak < 2 || s < quietUntilS) return [];
    quietUntilS = s + 120;
    return [s];
  });
}

/** An iPhone reports every second, an Android phone every five. */
const stepFor = (seed: number) => (seed % 2 ? 5 : 1);
const seeds = (count: number) => Array.from({ length: count }, (_, i) => i + 1);

export function falseAlarms(nights: number, hours: number) {
  const total = { app: 0, bare: 0 };
  for (const seed of seeds(nights)) {
    const stepS = stepFor(seed);
    const fixes = simulateNight({ seed, stepS, seconds: hours * 3600, glitches: true });
    total.app += alarmsOfTheApp(fixes, stepS).length;
    total.bare += alarmsOfTheBareRule(fixes, stepS).length;
  }
  return total;
}

/** For each drag, the seconds from its start to the alarm: Infinity if none came within 100 m. */
export function dragDelays(drags: number, dragKn: number, glitches: boolean) {
  const seconds = DRAG_STARTS_S + (100 * 3600) / (dragKn * METRES_PER_NM);
  const delay = (alarms: number[]) => (alarms.find((s) => s > DRAG_STARTS_S) ?? Infinity) - DRAG_STARTS_S;
  return seeds(drags).map((seed) => {
    const stepS = stepFor(seed);
    const fixes = simulateNight({ seed, stepS, seconds, glitches, dragKn });
    return { app: delay(alarmsOfTheApp(fixes, stepS)), bare: delay(alarmsOfTheBareRule(fixes, stepS)) };
  });
}
