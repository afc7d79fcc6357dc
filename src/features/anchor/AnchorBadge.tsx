export function AnchorBadge() {
  return null;
}
