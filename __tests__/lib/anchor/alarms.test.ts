import { decide, lostAt } from '../../../src/lib/anchor/decide';
import { watchSchema } from '../../../src/lib/anchor/watch';
import { at, fixAt, night } from './night';

const dragging = () => night().fix(1, 45).fix(2, 45);

describe('the drag alarm', () => {
  test('sounds until it is dismissed, even with the boat back inside', () => {
    expect(dragging().stay(5, 600, 10).sounding).toEqual(['drag']);
  });

  test('sounds again two minutes after dismissing, as the same episode', () => {
    const boat = dragging().dismiss(10, 'drag').dismiss(12, 'drag').stay(15, 125, 45).tick(129.999);
    expect(boat.sounding).toEqual([]);
    expect(boat.tick(130).watch.alarms.drag).toEqual({ since: at(2), dismissedAt: null });
  });

  test('ends after a minute inside, and the next drag sounds at once as a new episode', () => {
    const boat = dragging().dismiss(3, 'drag').fix(61.999, 10);
    expect(boat.watch.alarms.drag).not.toBeNull();
    expect(boat.fix(62, 10).fix(63, 45).fix(64, 45).watch.alarms.drag).toEqual({ since: at(64), dismissedAt: null });
  });

  test('cannot be dismissed in advance', () => {
    expect(night().dismiss(0, 'drag').fix(1, 45).fix(2, 45).sounding).toEqual(['drag']);
  });
});

describe('changing the circle', () => {
  test('so that it holds the boat ends the episode and the count', () => {
    const boat = dragging().dismiss(3, 'drag').reshape(4, { radiusM: 60 });
    expect(boat.watch).toMatchObject({ radiusM: 60, alarms: { drag: null }, evidence: { run: null } });
    expect(boat.fix(5, 70).sounding).toEqual([]);
    expect(boat.fix(6, 70).sounding).toEqual(['drag']);
  });

  test('forgets a leap that was counted against the old one', () => {
    const boat = night().fix(1, 0).fix(2, 80).reshape(3, { radiusM: 100 });
    expect(boat.fix(17, 110).sounding).toEqual([]);
  });

  test('by too little leaves the alarm to sound again', () => {
    expect(dragging().dismiss(3, 'drag').reshape(4, { radiusM: 35 }).fix(100, 45).tick(123).sounding).toEqual(['drag']);
  });

  test('does not silence an alarm by itself', () => {
    expect(dragging().reshape(4, { radiusM: 60 }).sounding).toEqual(['drag']);
  });

  test('measures the greatest drift afresh only when the anchor moves', () => {
    const swung = () => night().fix(1, 25).fix(2, 10);
    const { lat, lon } = fixAt(0, 4);
    expect(swung().reshape(3, { radiusM: 60 }).watch.maxDriftM).toBeCloseTo(25);
    expect(swung().reshape(3, { lon }).watch).toMatchObject({ lon, maxDriftM: expect.closeTo(6) });
    expect(swung().reshape(3, { lat: lat + 0.0001 }).watch).toMatchObject({
      lat: lat + 0.0001,
      maxDriftM: expect.closeTo(15, 0),
    });
    expect(night().reshape(3, { lon }).watch.maxDriftM).toBe(0);
  });
});

describe('the GPS-lost alarm', () => {
  test('sounds two minutes after arming or after the last usable fix', () => {
    expect(night().tick(120).sounding).toEqual(['gpsLost']);
    const boat = night().fix(30, 0).fix(100, 0, { accuracyM: 800 }).tick(149.999);
    expect(boat.sounding).toEqual([]);
    expect(boat.tick(150).sounding).toEqual(['gpsLost']);
  });

  test('dates from its deadline, when no code ran until the next fix', () => {
    const { watch } = night().fix(30, 0).fix(900, 0);
    expect(watch.alarms.gpsLost).toEqual({ since: at(150), dismissedAt: null });
    expect(watch.blind).toEqual({ from: at(30), to: at(900) });
  });

  test('is pushed back by the time of a late fix, and not by a time in the future', () => {
    expect(lostAt(night().fix(100, 0, { at: at(20) }).watch)).toBe(at(140));
    expect(lostAt(night().fix(100, 0, { at: at(150) }).watch)).toBe(at(220));
  });

  test('sounds again two minutes after dismissing, unless a fresh fix has come', () => {
    const dismissed = () => night().dismiss(130, 'gpsLost');
    expect(dismissed().tick(249.999).sounding).toEqual([]);
    expect(dismissed().tick(250).watch.alarms.gpsLost).toEqual({ since: at(120), dismissedAt: null });
    expect(dismissed().fix(140, 0).watch.alarms.gpsLost).toBeNull();
    expect(dismissed().fix(140, 0, { at: at(20) }).watch.alarms.gpsLost).not.toBeNull();
  });
});

describe('the time without a position', () => {
  test('is noted from two minutes on, and the longest is kept', () => {
    expect(night().fix(119.999, 0).watch.blind).toBeNull();
    const boat = night().fix(120, 0).fix(240, 0);
    expect(boat.watch.blind).toEqual({ from: at(0), to: at(120) });
    expect(boat.fix(400, 0).watch.blind).toEqual({ from: at(240), to: at(400) });
    expect(boat.send(401, { type: 'acknowledgeBlind' }).watch.blind).toBeNull();
  });

  test('is noted after a restart, however short', () => {
    const boat = night().fix(10, 0);
    boat.watch = { ...boat.watch, restarted: true };
    expect(decide(boat.watch, { type: 'fix', fix: fixAt(11, 0) }, at(10)).blind).toBeNull();
    expect(boat.fix(10.001, 0).fix(60, 0).watch.blind).toEqual({ from: at(10), to: at(10.001) });
  });
});

describe('the battery alarm', () => {
  test('sounds at 15% off the charger, once, and again at 5%', () => {
    expect(night().battery(1, 16).sounding).toEqual([]);
    const boat = night().battery(2, 15, true);
    expect(boat.sounding).toEqual([]);
    expect(boat.battery(3, 15).watch.alarms.battery).toEqual({ since: at(3), dismissedAt: null });
    expect(boat.dismiss(4, 'battery').battery(5, 15).battery(6, 6).sounding).toEqual([]);
    expect(boat.battery(7, 5).sounding).toEqual(['battery']);
    expect(boat.dismiss(8, 'battery').battery(9, 4).sounding).toEqual([]);
  });

  test('stops on the charger, and sounds again if the plug falls out', () => {
    const boat = night().battery(1, 12).battery(2, 12, true);
    expect(boat.sounding).toEqual([]);
    expect(boat.battery(3, 12).sounding).toEqual(['battery']);
  });
});

test('silencing one kind of alarm never silences another', () => {
  const all = () => dragging().battery(125, 10);
  expect(all().dismiss(126, 'drag').sounding).toEqual(['gpsLost', 'battery']);
  expect(all().dismiss(126, 'gpsLost').sounding).toEqual(['drag', 'battery']);
  expect(all().dismiss(126, 'battery').sounding).toEqual(['drag', 'gpsLost']);
  expect(night().dismiss(130, 'gpsLost').fix(131, 45).fix(132, 45).sounding).toEqual(['drag']);
});

describe('a phone clock that is set back an hour', () => {
  const back = -3600;

  test('does not make new fixes stale', () => {
    expect(
      night()
        .fix(10, 45)
        .fix(back + 10, 45, { at: at(back + 10.001) }).sounding,
    ).toEqual(['drag']);
  });

  test('does not put off the GPS-lost alarm', () => {
    const boat = night()
      .fix(10, 0)
      .tick(back + 10)
      .tick(back + 129);
    expect(boat.sounding).toEqual([]);
    expect(boat.tick(back + 130).sounding).toEqual(['gpsLost']);
  });

  test('does not stretch the quiet after dismissing', () => {
    const boat = dragging()
      .dismiss(200, 'drag')
      .dismiss(200, 'gpsLost')
      .tick(back + 200)
      .tick(back + 319);
    expect(boat.sounding).toEqual([]);
    expect(boat.tick(back + 320).sounding).toEqual(['drag', 'gpsLost']);
  });

  test('leaves a sounding alarm sounding', () => {
    expect(dragging().stay(5, 20, 10).tick(back).sounding).toEqual(['drag']);
  });

  test('carries a leap and a run along', () => {
    expect(
      night()
        .fix(1, 0)
        .fix(2, 200)
        .tick(back + 2).watch.evidence,
    ).toMatchObject({
      trusted: { at: at(back + 1) },
      leap: { at: at(back + 2) },
      run: { from: at(back + 2), to: at(back + 2) },
    });
  });

  test('but a correction of a few seconds does not let a fix count twice', () => {
    const again = (seconds) =>
      night()
        .fix(10, 45)
        .fix(seconds, 45, { at: at(10) });
    expect(again(5).watch).toEqual(night().fix(10, 45).watch);
    expect(night().fix(10, 45).tick(4.999).watch.seenAt).toBe(at(4.999));
  });
});

test('the state survives storage at any point', () => {
  const { watch } = dragging().fix(3, 200).battery(4, 9).dismiss(200, 'gpsLost');
  expect(watchSchema.parse(JSON.parse(JSON.stringify(watch)))).toEqual(watch);
});
