/**
 * Starts `request` in the current task. A failure, thrown or rejected, only calls `onFailure`,
 * so that speech, sound and haptics cannot stop or delay the clock.
 */
export async function startRequest(
  request: () => Promise<void>,
  onFailure?: () => void,
): Promise<void> {
  try {
    await request();
  } catch {
    onFailure?.();
  }
}
