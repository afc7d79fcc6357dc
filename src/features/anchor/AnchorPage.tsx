import { useFocusEffect } from '@react-navigation/native';
import { type ComponentProps, type ComponentType, useCallback, useDeferredValue } from 'react';

import { useApp } from '../../hooks/useApp';
import { useScreenAwake } from '../../hooks/useScreenAwake';
import { t } from '../../i18n/translate';
import { soundingAlarms } from '../../lib/anchor/watch';
import { Banner } from '../../ui/Banner';
import { Button } from '../../ui/Button';
import { Empty } from '../../ui/Empty';
import type { Page } from '../../ui/Page';
import { Panes } from '../../ui/Panes';
import { Section } from '../../ui/Section';
import { usePro } from '../paywall/usePro';
import { SitePermissionHint } from '../status/SitePermissionHint';
import { AlarmHistory } from './AlarmHistory';
import { Checks } from './Checks';
import { CircleCard } from './CircleCard';
import { Radar } from './Radar';
import { Readouts } from './Readouts';
import { TestAlarm } from './TestAlarm';
import { useAnchorage, useWatch } from './useAnchorage';
import { useArming } from './useArming';
import { useFollowBoat } from './useFollowBoat';
import { WatchStatus } from './WatchStatus';

type PageProps = ComponentProps<typeof Page>;

/** The anchor watch, in the frame of a voyage's tab or of a page of its own. */
export function AnchorPage({ frame: Frame, ...rest }: Pick<PageProps, 'onBack'> & { frame: ComponentType<PageProps> }) {
  const { anchor, lifecycle } = useApp();
  const { pro, unlock } = usePro();
  const watch = useWatch();
  const anchorage = useAnchorage();
  // Setting up, moving or taking down the radar is slow, so it follows the tap.
  const drawn = useDeferredValue(anchorage);
  const { trouble, dropping, mend, drop, start, stop } = useArming();
  useScreenAwake(anchorage !== null);
  useFollowBoat(anchorage !== null && !watch);
  useFocusEffect(useCallback(() => lifecycle.spawn(anchor.checks.refresh()), [anchor, lifecycle]));

  // Losing Pro never takes a running watch away.
  if (!pro && !anchorage) {
    const action = { label: t('anchor.locked.action'), icon: 'lock-open', onPress: unlock } as const;
    return (
      <Frame title={t('anchor.title')} {...rest}>
        <Empty icon="anchor" title={t('anchor.locked.title')} text={t('anchor.locked.text')} action={action} />
      </Frame>
    );
  }

  const footer =
    !watch &&
    (anchorage ? (
      <Button key="start" icon="play-arrow" label={t('anchor.start')} onPress={start} />
    ) : (
      <Button key="drop" icon="anchor" label={t('anchor.drop')} onPress={drop} />
    ));
  const stage = watch
    ? soundingAlarms(watch).join()
    : (trouble ?? (dropping ? 'dropping' : anchorage ? 'dropped' : 'idle'));

  const picture = (
    <>
      {watch && <WatchStatus watch={watch} />}
      {anchorage && !watch && (
        <Banner tone="caution" title={t('anchor.status.draft')} text={t('anchor.status.draftText')} />
      )}
      {drawn && <Radar {...drawn} />}
      {drawn && <Readouts {...drawn} maxDriftM={watch?.maxDriftM} />}
      {!anchorage && !drawn && <Empty icon="anchor" title={t('anchor.intro.title')} text={t('anchor.intro.text')} />}
    </>
  );

  const controls = (
    <>
      <CircleCard />
      {watch && <Button look="danger" icon="stop" label={t('anchor.stop')} onPress={stop} />}
      {anchorage && !watch && (
        <Button look="secondary" icon="undo" label={t('anchor.discard')} onPress={anchor.setup.forget} />
      )}
      <Section title={t('anchor.checks.title')}>
        <Checks />
        <TestAlarm />
      </Section>
      <AlarmHistory />
    </>
  );

  return (
    <Frame title={t('anchor.title')} footer={footer} stage={stage} {...rest}>
      {dropping && <Banner tone="info" icon="gps-not-fixed" text={t('anchor.dropping')} />}
      {trouble && !watch && (
        <Banner
          tone="danger"
          text={t(`anchor.refused.${trouble}`)}
          actions={[trouble !== 'noFix' && { label: t(`anchor.checks.${trouble}.mend`), onPress: () => mend(trouble) }]}
        >
          {trouble === 'location' && <SitePermissionHint />}
        </Banner>
      )}
      <Panes first={picture} second={controls} />
    </Frame>
  );
}
