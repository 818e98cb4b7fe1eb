export function clampDate(date: Date, minimumDate: Date, maximumDate: Date): Date {
  if (date < minimumDate) return minimumDate;
  return date > maximumDate ? maximumDate : date;
}
