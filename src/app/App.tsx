import { createStore, Provider as StoreProvider } from "jotai";
import { useEffect, useState } from "react";

import { loadStoredDataAtom } from "../atoms/lifecycleAtoms";
import { servicesAtom } from "../atoms/serviceAtoms";
import type { DeviceServices } from "../core/platform/types";
import { Providers } from "./Providers";
import { Root } from "./Root";

interface AppProps {
  services: DeviceServices;
}

/** Renders nothing, which leaves the launch background visible, until the stored data is read. */
export function App({ services }: AppProps) {
  const [store] = useState(() => createStore());
  const [isLoaded, setIsLoaded] = useState(false);

  useEffect(() => {
    store.set(servicesAtom, services);
    store.set(loadStoredDataAtom).then(() => setIsLoaded(true));
  }, [store, services]);

  if (!isLoaded) {
    return null;
  }
  return (
    <StoreProvider store={store}>
      <Providers>
        <Root />
      </Providers>
    </StoreProvider>
  );
}
