/** Replaces the Jest preset's `AppState.addEventListener`, which never emits. */
export function createAppStateDouble() {
  const subscriptions = new Set();

  return {
    addEventListener(type, listener) {
      const subscription = { type, listener };
      subscriptions.add(subscription);
      return { remove: () => subscriptions.delete(subscription) };
    },
    emitEvent(type, value) {
      for (const subscription of subscriptions) {
        if (subscription.type === type) {
          subscription.listener(value);
        }
      }
    },
  };
}
