import { useFocusEffect } from "@react-navigation/native";
import { type Atom, useStore } from "jotai";
import { useCallback, useState } from "react";

/** Like `useAtomValue`, but keeps its last value while another screen covers this one. */
export function useFocusedAtomValue<Value>(atom: Atom<Value>): Value {
  const store = useStore();
  const [value, setValue] = useState(() => store.get(atom));

  useFocusEffect(
    useCallback(() => {
      const updateValue = () => setValue(store.get(atom));
      updateValue();
      return store.sub(atom, updateValue);
    }, [store, atom]),
  );

  return value;
}
