import { MAX_FILE_MB } from '../lib/transfer/format';
import type { FileFault } from '../lib/transfer/readVoyageFile';
import { dateText, momentText } from './timeWords';
import { t } from './translate';

/** These say themselves what to do. For the rest, only the sender can help. */
const USER_CAN_MEND = ['unreadable', 'tooLarge', 'empty', 'notAVoyage', 'notUtf8', 'newerVersion'];

export function fileFaultText(fault: FileFault, timeZone: string): string {
  const cause = t(`transfer.fault.${fault.code}`, {
    ...fault,
    mb: MAX_FILE_MB,
    ...('at' in fault && { time: momentText(fault.at, timeZone) }),
    ...('date' in fault && { day: dateText(fault.date) }),
  });
  const advice = USER_CAN_MEND.includes(fault.code) ? '' : ` ${t('transfer.askAgain')}`;
  return `${cause}${advice}\n\n${t('transfer.unchanged')}`;
}

export function newerText(fileAt: number, phoneAt: number, timeZone: string): string {
  if (fileAt === phoneAt) return t('transfer.twin.same');
  const times = t('transfer.twin.changed', {
    file: momentText(fileAt, timeZone),
    phone: momentText(phoneAt, timeZone),
  });
  return `${t(fileAt > phoneAt ? 'transfer.twin.fileNewer' : 'transfer.twin.phoneNewer')}\n${times}`;
}
