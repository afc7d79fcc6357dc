export function WeatherSummary() {
  return null;
}
