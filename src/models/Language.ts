export const LANGUAGES = ["zh", "en", "ja", "ko"] as const;

export type Language = (typeof LANGUAGES)[number];
