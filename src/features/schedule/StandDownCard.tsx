export function StandDownCard() {
  return null;
}
