import { useAtomValue, useSetAtom } from "jotai";
import { useTranslation } from "react-i18next";

import { retryStorageAtom } from "../atoms/lifecycleAtoms";
import { storageFailureAtom } from "../atoms/storageAtoms";
import { ActionButton } from "./ActionButton";
import { Notice } from "./Notice";

/** Shown for as long as presets or settings cannot be read or written. */
export function StorageFailureNotice() {
  const { t } = useTranslation();
  const failure = useAtomValue(storageFailureAtom);
  const retryStorage = useSetAtom(retryStorageAtom);
  if (failure === null) {
    return null;
  }
  return (
    <Notice
      tone="error"
      icon="content-save-alert-outline"
      title={t(`notice.${failure}`)}
      message={t(`notice.${failure}Body`)}
      action={<ActionButton label={t("common.retry")} onPress={retryStorage} />}
    />
  );
}
