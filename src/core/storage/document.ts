import * as v from "valibot";

import type { StorageService } from "../platform/types";

const SCHEMA_VERSION = 1;

export type StorageKey = "presets" | "settings" | "snapshot";

/** `unavailable` data may be intact: the read failed, or a newer release wrote it. */
export type ReadResult =
  | { status: "loaded"; content: object }
  | { status: "missing" | "corrupt" | "unavailable" };

const documentSchema = v.pipe(
  v.string(),
  v.parseJson(),
  v.looseObject({ schemaVersion: v.pipe(v.number(), v.minValue(1)) }),
);

export async function readDocument(
  storage: StorageService,
  key: StorageKey,
): Promise<ReadResult> {
  let json: string | null;
  try {
    json = await storage.getItem(key);
  } catch {
    return { status: "unavailable" };
  }
  if (json === null) {
    return { status: "missing" };
  }
  const result = v.safeParse(documentSchema, json);
  if (!result.success) {
    return { status: "corrupt" };
  }
  return result.output.schemaVersion > SCHEMA_VERSION
    ? { status: "unavailable" }
    : { status: "loaded", content: result.output };
}

/** A `content` of null deletes the key. */
export function writeDocument(
  storage: StorageService,
  key: StorageKey,
  content: object | null,
): Promise<void> {
  return content === null
    ? storage.removeItem(key)
    : storage.setItem(
        key,
        JSON.stringify({ schemaVersion: SCHEMA_VERSION, ...content }),
      );
}
