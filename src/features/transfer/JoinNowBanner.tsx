export function JoinNowBanner() {
  return null;
}
