export function LoggingStatus() {
  return null;
}
