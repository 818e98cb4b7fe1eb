/** The details of a row that are present, separated by a middle dot. */
export function joinDetails(...details: (string | false | undefined)[]): string {
  return details.filter(Boolean).join(' · ');
}
