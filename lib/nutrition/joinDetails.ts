export function joinDetails(details: readonly (string | null | undefined | false)[]): string {
  return details.filter(Boolean).join(' · ');
}
