export const printEn = {
  button: 'Export PDF',
  nothing: 'Generate the schedule first. Then it can be printed.',
  failed: 'The PDF could not be made. Check that the phone has free space, then try again.',
  printed: 'Printed %{time}',
  zone: 'Ship’s clock: %{zone}',
  zoneChange: '%{before}, then %{after}',
  crew: 'Crew and fairness',
  week: 'Week %{number} of %{total}',
  galley: 'Galley: %{name}',
  bosun: 'Bosun 08–20: %{name}',
  galleyDays: 'Galley days',
  bosunDays: 'Bosun days',
};
