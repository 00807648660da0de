/** In English: `Jan 10, 7:42 PM`. Uses only the options that Hermes implements on both systems. */
export function formatDateTime(epochMs: number, language: string): string {
  return new Intl.DateTimeFormat(language, {
    month: "short",
    day: "numeric",
    hour: "numeric",
    minute: "2-digit",
  }).format(epochMs);
}
