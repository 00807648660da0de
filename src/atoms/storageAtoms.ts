import { atom } from "jotai";

import { readDocument, type StorageKey } from "../core/storage/document";
import { createWriteQueue } from "../core/storage/writeQueue";
import { servicesAtom } from "./serviceAtoms";

const STORAGE_FAILURES = ["readFailed", "writeFailed"] as const;

type StorageFailure = (typeof STORAGE_FAILURES)[number];

const writeQueueAtom = atom((get) =>
  createWriteQueue(get(servicesAtom).storage),
);

/** The snapshot has no entry: play continues in memory, and the next event retries. */
export const storageFailuresAtom = atom<
  Record<"presets" | "settings", StorageFailure | null>
>({
  presets: null,
  settings: null,
});

/** The failure to show. A failed read takes precedence. */
export const storageFailureAtom = atom((get) => {
  const failures = Object.values(get(storageFailuresAtom));
  return STORAGE_FAILURES.find((failure) => failures.includes(failure)) ?? null;
});

const setFailureAtom = atom(
  null,
  (get, set, key: StorageKey, failure: StorageFailure | null) => {
    const failures = get(storageFailuresAtom);
    if (key !== "snapshot" && failures[key] !== failure) {
      set(storageFailuresAtom, { ...failures, [key]: failure });
    }
  },
);

export const readStorageAtom = atom(null, async (get, set, key: StorageKey) => {
  const result = await readDocument(get(servicesAtom).storage, key);
  set(
    setFailureAtom,
    key,
    result.status === "unavailable" ? "readFailed" : null,
  );
  return result;
});

/** A `content` of null deletes the key. */
export const writeStorageAtom = atom(
  null,
  (get, set, key: StorageKey, content: object | null) => {
    const writeQueue = get(writeQueueAtom);
    // The data that could not be read may be intact, so it is never overwritten.
    if (key !== "snapshot" && get(storageFailuresAtom)[key] === "readFailed") {
      writeQueue.flush();
      return;
    }
    writeQueue.enqueue(key, {
      content,
      onSettled: (isWritten) =>
        set(setFailureAtom, key, isWritten ? null : "writeFailed"),
    });
  },
);

export const retryWritesAtom = atom(null, (get) => get(writeQueueAtom).flush());
