import {
  activateKeepAwake,
  deactivateKeepAwake,
} from "@sayem314/react-native-keep-awake";

import type { KeepAwakeService } from "../types";

export function createKeepAwakeService(): KeepAwakeService {
  return {
    setKeepAwake(isEnabled) {
      if (isEnabled) {
        activateKeepAwake();
      } else {
        deactivateKeepAwake();
      }
    },
  };
}
