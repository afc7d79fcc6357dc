import { z } from 'zod';

import { idSchema } from '../../lib/voyage/voyage';
import type { Core } from '../core';

const format = { version: 1, schema: z.object({ id: idSchema }) };

export function createInstallStore({ services, vault }: Core) {
  let known: string | null = null;

  return {
    /** Made on first use. Null until it is safely stored, since backups under a forgotten id could not be found again. */
    async id(): Promise<string | null> {
      if (known) return known;
      let record: { id: string } | undefined;
      const stored = await vault.update(
        'install',
        format,
        (held) => (record = held ?? { id: services.device.newId() }),
      );
      return (known = stored && record ? record.id : null);
    },
  };
}

export type InstallStore = ReturnType<typeof createInstallStore>;
