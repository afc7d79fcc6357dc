import { usePhoneZone } from '../../hooks/usePhoneZone';
import { bearingText } from '../../i18n/anchorWords';
import { listText } from '../../i18n/listWords';
import { clockText } from '../../i18n/timeWords';
import { t } from '../../i18n/translate';
import { type AlarmKind, type AnchorWatch, soundingAlarms } from '../../lib/anchor/watch';
import { bearingDeg, metresBetween } from '../../lib/geo/position';
import { Txt } from '../../ui/Txt';
import { useLength } from './useAnchorage';

export function AlarmFacts({ kind, watch }: { kind: AlarmKind; watch: AnchorWatch }) {
  const zone = usePhoneZone();
  const length = useLength();
  const { alarms, evidence, seenAt } = watch;
  const others = soundingAlarms(watch).filter((other) => other !== kind);
  const since = alarms[kind]?.since ?? seenAt;
  const blind = kind === 'gpsLost' && seenAt < since;
  const boat = kind === 'battery' || blind ? null : evidence.latest;
  const texts: Record<AlarmKind, string> = {
    drag: t('anchor.alarm.left', { time: clockText(since, zone), radius: length(watch.radiusM).text }),
    gpsLost: blind ? t('anchor.alarm.unseen', { time: clockText(seenAt, zone) }) : t('anchor.alarm.back'),
    battery: t('anchor.alarm.battery.text'),
  };
  return (
    <>
      {boat && (
        <>
          <Txt face="hero" color="onAlarm" center>
            {length(metresBetween(boat, watch)).text}
          </Txt>
          <Txt face="heading" color="onAlarm" center>
            {t('anchor.alarm.bearing', { bearing: bearingText(bearingDeg(boat, watch)) })}
          </Txt>
        </>
      )}
      <Txt color="onAlarm" center>
        {texts[kind]}
      </Txt>
      {others.length > 0 && (
        <Txt face="strong" color="onAlarm" center>
          {t('anchor.alarm.also', { alarms: listText(others.map((other) => t(`anchor.alarm.${other}.title`))) })}
        </Txt>
      )}
    </>
  );
}
