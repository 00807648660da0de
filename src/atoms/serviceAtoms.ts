import { atom } from "jotai";

import type { DeviceServices } from "../core/platform/types";

const providedServicesAtom = atom<DeviceServices | null>(null);

/** Set once, when the store is created. */
export const servicesAtom = atom(
  (get) => {
    const services = get(providedServicesAtom);
    if (services === null) {
      throw new Error("servicesAtom was read before it was set");
    }
    return services;
  },
  (_get, set, services: DeviceServices) => set(providedServicesAtom, services),
);
