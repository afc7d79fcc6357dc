export function AnchorAlarmLayer({ children }: { children: React.ReactNode }) {
  return children;
}
