export function CrashBoundary({ children }: { children: React.ReactNode }) {
  return children;
}
