import type { TFunction } from "i18next";

/** Joins the parts of a screen-reader label with the language's separator. */
export function joinLabels(labels: string[], t: TFunction): string {
  return labels.join(t("common.listSeparator"));
}
