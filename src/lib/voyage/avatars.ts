import { aboard, type CrewMember } from './voyage';

/** One for each of the largest crew, and all from 2016 or before, so that old phones draw them. */
export const AVATARS = [
  ...'🐬🐙🦀🐢🐧🦈🐳🦊🐻🐼🦁🐯🐨🐸🦉🦅🦆🐠🐡🦑🦐🐚🐱🐶🐰🐵🐺🦄🐝🦋🐞🐊🐘🐴🐮🐷🌊🌴🌵🌻🍀🍍🍋🍉🍒🌈🌙🌞🔥💎🎩👑🎸🎺🔭🔔🏆🚀🛶🚢',
];

/** The first `count` emoji that nobody aboard has. */
export function freeAvatars(crew: readonly CrewMember[], count: number): string[] {
  const taken = new Set(aboard(crew).map((member) => member.emoji));
  const free = AVATARS.filter((emoji) => !taken.has(emoji));
  return [...free, ...AVATARS].slice(0, count);
}
