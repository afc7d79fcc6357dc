import type { IsoDate } from '../time/zone';
import type { MemberDetails, VoyageSetup } from '../voyage/voyage';
import type { LostEdit } from './change';
import type { VoyageRecord } from './plan';

export type Edit =
  /** The first plan, or a new one from now on. */
  | { kind: 'generate' }
  | { kind: 'configure'; changes: Partial<VoyageSetup> }
  | { kind: 'join'; members: (MemberDetails & { id: string })[] }
  | { kind: 'editMember'; id: string; changes: Partial<MemberDetails> }
  /** Everyone aboard, in the new list order. */
  | { kind: 'reorder'; ids: string[] }
  | { kind: 'leave'; id: string }
  | { kind: 'standDown'; id: string; until: number | null; relieveNow: boolean }
  | { kind: 'return'; id: string }
  /** Watches are named by their start. */
  | { kind: 'swap'; slots: [number, number] }
  | { kind: 'assign'; slotAt: number; outId: string; inId: string }
  | { kind: 'tradeGalley'; dates: [IsoDate, IsoDate] }
  | { kind: 'start'; departNow: boolean }
  | { kind: 'end' }
  | { kind: 'undo' };

export type EditOf<Kind extends Edit['kind']> = Extract<Edit, { kind: Kind }>;

export type Refusal =
  | { code: 'needsTwo'; eligible: number }
  | { code: 'nobodyLeft' }
  | { code: 'tooManyCrew'; most: number }
  | { code: 'tooLong'; mostDays: number }
  | { code: 'endBeforeStart' }
  /** At sea, a new planned end or the end of a stand-down lies in the past. */
  | { code: 'timePassed' }
  /** The departure cannot move once the first watch has begun. */
  | { code: 'alreadyDeparted' }
  /** A setting or a member's detail is outside what the schema allows. */
  | { code: 'invalid'; field: string }
  | { code: 'unknownMember' }
  | { code: 'noSuchWatch'; at: number }
  | { code: 'watchBegun'; at: number }
  | { code: 'noSuchDay'; date: IsoDate }
  | { code: 'dayOver'; date: IsoDate }
  | { code: 'noCookThatDay'; date: IsoDate }
  /** Both sides of a swap or a trade have the same people. */
  | { code: 'samePeople' }
  /** Off that rota, or stood down at that time. */
  | { code: 'unavailable'; memberId: string }
  | { code: 'alreadyOnWatch'; memberId: string }
  | { code: 'notOnWatch'; memberId: string }
  | { code: 'alreadyStarted' }
  | { code: 'notStarted' }
  | { code: 'finished' }
  | { code: 'nothingToUndo' };

export type Outcome = { ok: true; record: VoyageRecord; lostEdits: LostEdit[] } | { ok: false; refusal: Refusal };
