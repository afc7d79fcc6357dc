export function ScheduleNotices() {
  return null;
}
