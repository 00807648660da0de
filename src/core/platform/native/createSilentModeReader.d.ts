import type { MuteState } from "../types";

/**
 * Returns a function that reads the system's silent mode, regardless of the volume.
 * Metro resolves this module to the `.android.ts` or the `.ios.ts` file.
 */
export function createSilentModeReader(): () => Promise<MuteState>;
