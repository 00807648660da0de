import type { StorageService } from "../platform/types";
import { type StorageKey, writeDocument } from "./document";

interface WriteOperation {
  /** Null deletes the key. */
  content: object | null;
  /** Called after each attempt, unless a newer operation has replaced this one. */
  onSettled(isWritten: boolean): void;
}

export interface WriteQueue {
  /** Replaces the key's pending operation, then starts every pending one. */
  enqueue(key: StorageKey, operation: WriteOperation): void;
  /** Starts every pending operation, which includes the failed ones. */
  flush(): void;
}

/**
 * Runs at most one operation per key at a time, because storage can complete concurrent calls
 * out of order, and a late write would restore a deleted snapshot.
 */
export function createWriteQueue(storage: StorageService): WriteQueue {
  const pendingOperations = new Map<StorageKey, WriteOperation>();
  const busyKeys = new Set<StorageKey>();

  async function startOperation(key: StorageKey) {
    const operation = pendingOperations.get(key);
    if (operation === undefined || busyKeys.has(key)) {
      return;
    }
    busyKeys.add(key);
    const isWritten = await attemptWrite(key, operation);
    busyKeys.delete(key);
    if (pendingOperations.get(key) !== operation) {
      startOperation(key);
      return;
    }
    if (isWritten) {
      pendingOperations.delete(key);
    }
    operation.onSettled(isWritten);
  }

  async function attemptWrite(key: StorageKey, { content }: WriteOperation) {
    try {
      await writeDocument(storage, key, content);
      return true;
    } catch {
      return false;
    }
  }

  function flush() {
    pendingOperations.forEach((_operation, key) => startOperation(key));
  }

  return {
    enqueue(key, operation) {
      pendingOperations.set(key, operation);
      flush();
    },
    flush,
  };
}
