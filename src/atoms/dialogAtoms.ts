import { atom } from "jotai";

/** While this is above 0, the screens are hidden from screen readers. */
export const openDialogCountAtom = atom(0);
