/** How long a control that appears under a finger ignores touches. */
export const TOUCH_GUARD_MS = 300;
