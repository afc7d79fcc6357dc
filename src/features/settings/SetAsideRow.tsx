import { useEffect, useState } from 'react';

import { useApp } from '../../hooks/useApp';
import { t } from '../../i18n/translate';
import { Card } from '../../ui/Card';
import { MenuRow } from '../../ui/MenuRow';

/** Hands out the damaged records that were set aside, so that what is in them can be recovered by hand. */
export function SetAsideRow() {
  const { vault, services } = useApp();
  const [copies, setCopies] = useState<object | null>(null);
  useEffect(() => void vault.setAsideCopies().then(setCopies), [vault]);
  const count = Object.keys(copies ?? {}).length;
  if (count === 0) return null;

  const share = () =>
    services.files
      .share({ name: 'crew-watch-set-aside.json', mimeType: 'application/json', text: JSON.stringify(copies, null, 2) })
      .catch(() => services.toaster.show('danger', t('settings.storage.shareFailed')));
  return (
    <Card>
      <MenuRow
        icon="healing"
        label={t('settings.storage.share')}
        hint={t('settings.storage.count', { count })}
        onPress={share}
      />
    </Card>
  );
}
