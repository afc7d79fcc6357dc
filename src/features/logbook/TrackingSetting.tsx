export function TrackingSetting() {
  return null;
}
