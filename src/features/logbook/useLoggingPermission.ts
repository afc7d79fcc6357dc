export function useLoggingPermission() {
  return async () => {};
}
