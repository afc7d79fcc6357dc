import { t } from '../../../i18n/translate';
import type { Edit } from '../../../lib/schedule/edit';
import type { PlanWarning } from '../../../lib/schedule/warnings';
import { SHARE_NIGHTS } from '../../../lib/scheduleView/passes';

/** The one change that ends a warning, where there is one. */
export function mendFor(warning: PlanWarning): { label: string; edit: Edit } | null {
  switch (warning.code) {
    case 'shortRest':
      return {
        label: t('schedule.mend.smallerWatch', { size: warning.offerSize }),
        edit: { kind: 'configure', changes: { watchSize: warning.offerSize } },
      };
    case 'unevenSwedish':
      return { label: t('schedule.mend.rotation'), edit: { kind: 'configure', changes: { system: 'rotation' } } };
    case 'unevenNights':
      return warning.sharing ? null : { label: t('schedule.mend.shareNights'), edit: SHARE_NIGHTS };
    default:
      return null;
  }
}
