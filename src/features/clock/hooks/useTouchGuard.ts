import { useState } from "react";

const TOUCH_GUARD_MS = 300;

/**
 * For controls that can appear under a finger. The returned function is false for the first
 * 300 ms after the mount.
 */
export function useTouchGuard(): () => boolean {
  const [mountTimestampMs] = useState(() => performance.now());

  return () => performance.now() - mountTimestampMs >= TOUCH_GUARD_MS;
}
