/** Reads "9", "930", "9:30" or "24:00" as HH:MM. Returns undefined if `text` is not a time. */
export function parseTime(text: string): string | undefined {
  const [, hours, minutes = '00'] =
    /^(\d{1,2})[:. ]?(\d{2})?$/.exec(text.normalize('NFKC').trim()) ?? [];
  if (
    hours === undefined ||
    Number(minutes) > 59 ||
    Number(hours) * 60 + Number(minutes) > 24 * 60
  ) {
    return undefined;
  }
  return `${String(Number(hours) % 24).padStart(2, '0')}:${minutes}`;
}
