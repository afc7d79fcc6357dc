import type { Services } from '../services/services';
import { createAlertStore } from './alertStore';
import { createAnchorStore } from './anchor/anchorStore';
import { createBackupStore } from './backup/backupStore';
import { createCore } from './core';
import { createEntitlementStore } from './entitlement/entitlementStore';
import { createInstallStore } from './install/installStore';
import { createLogbookStore } from './logbook/logbookStore';
import { createTrackingStore } from './tracking/trackingStore';
import { createTransferStore } from './transfer/transferStore';
import { createWeatherStore } from './weather/weatherStore';
import { createWidgetStore } from './widgetStore';

/** The whole app without its screens. Stores load, and do their upkeep, in the order in which they are made. */
export function createApp(services: Services) {
  const core = createCore(services);
  const alerts = createAlertStore(core);
  const install = createInstallStore(core);
  const entitlement = createEntitlementStore({ ...core, install });
  const tracking = createTrackingStore(core);
  const weather = createWeatherStore({ ...core, tracking });
  const logbook = createLogbookStore({ ...core, tracking, weather });
  const anchor = createAnchorStore({ ...core, tracking, logbook });
  const transfer = createTransferStore({ ...core, logbook });
  const backup = createBackupStore({ ...core, install, logbook, transfer });
  createWidgetStore(core);
  return { ...core, alerts, install, entitlement, tracking, weather, logbook, anchor, transfer, backup };
}

export type App = ReturnType<typeof createApp>;
