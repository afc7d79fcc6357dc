import { anchor } from './legs/anchor';
import { harbour } from './legs/harbour';
import { logbook } from './legs/logbook';
import { schedule } from './legs/schedule';
import { trouble } from './legs/trouble';
import { voyage } from './legs/voyage';

/** Between them they show every screen and sheet. Each calls `stop` with a name wherever there is something new to see. */
export const legs = { harbour, schedule, voyage, logbook, anchor, trouble };
