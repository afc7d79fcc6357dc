import { useStore } from 'zustand';

import { useApp } from '../../hooks/useApp';
import { t } from '../../i18n/translate';
import { LOW_BATTERY_PERCENT } from '../../lib/anchor/decide';
import { Banner } from '../../ui/Banner';
import { Column } from '../../ui/Layout';
import { SitePermissionHint } from '../status/SitePermissionHint';

/** Each thing that could keep the alarm from waking the crew, with the button that mends it. */
export function Checks() {
  const { checks } = useApp().anchor;
  const gaps = useStore(checks.state, (state) => state.gaps);
  if (!gaps) return null;
  if (gaps.length === 0) return <Banner tone="good" text={t('anchor.checks.allGood')} />;
  return (
    <Column gap="sm">
      {gaps.map((gap) => (
        <Banner
          key={gap}
          tone="caution"
          title={t(`anchor.checks.${gap}.title`)}
          text={t(`anchor.checks.${gap}.text`, { percent: LOW_BATTERY_PERCENT })}
          actions={[gap !== 'browser' && { label: t(`anchor.checks.${gap}.mend`), onPress: () => checks.mend(gap) }]}
        >
          {(gap === 'location' || gap === 'notifications') && <SitePermissionHint />}
        </Banner>
      ))}
    </Column>
  );
}
