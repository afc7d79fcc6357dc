import { defineLocationTask } from '../services/location/task';
import { createPlatformServices } from '../services/platformServices';
import { createApp } from '../store/app';

/** The one app of this process. The screens and the background task share it. */
export const runningApp = createApp(createPlatformServices());

defineLocationTask(runningApp.tracking.deliver);
