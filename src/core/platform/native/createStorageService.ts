import { createAsyncStorage } from "@react-native-async-storage/async-storage";

import type { StorageService } from "../types";

/** Names the database file: changing it loses every user's presets and settings. */
const DATABASE_NAME = "teban";

export function createStorageService(): StorageService {
  return createAsyncStorage(DATABASE_NAME);
}
