import { useAtomValue, useSetAtom } from "jotai";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import { pausedGameAtom } from "../../../../atoms/gameAtoms";
import {
  dataLossesAtom,
  dismissDataLossAtom,
} from "../../../../atoms/noticeAtoms";
import { storageFailureAtom } from "../../../../atoms/storageAtoms";
import { ActionButton } from "../../../../components/ActionButton";
import { Notice } from "../../../../components/Notice";
import { StorageFailureNotice } from "../../../../components/StorageFailureNotice";
import { spacing } from "../../../../theme/tokens";
import { useFocusedAtomValue } from "../../hooks/useFocusedAtomValue";
import { SavedGameBanner } from "./SavedGameBanner";

interface HomeNoticesProps {
  onResume: () => void;
}

/** The list's header: storage notices and the saved game. */
export function HomeNotices({ onResume }: HomeNoticesProps) {
  const { t } = useTranslation();
  const pausedGame = useFocusedAtomValue(pausedGameAtom);
  const storageFailure = useAtomValue(storageFailureAtom);
  const dataLosses = useAtomValue(dataLossesAtom);
  const dismissDataLoss = useSetAtom(dismissDataLossAtom);
  if (
    pausedGame === null &&
    storageFailure === null &&
    dataLosses.length === 0
  ) {
    return null;
  }

  return (
    <View style={styles.notices}>
      <StorageFailureNotice />
      {dataLosses.map((dataLoss) => (
        <Notice
          key={dataLoss}
          tone="error"
          icon="alert-circle-outline"
          title={t(`notice.${dataLoss}`)}
          message={t(`notice.${dataLoss}Body`)}
          action={
            <ActionButton
              label={t("common.ok")}
              onPress={() => dismissDataLoss(dataLoss)}
            />
          }
        />
      ))}
      {pausedGame && (
        <SavedGameBanner activeGame={pausedGame} onResume={onResume} />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  notices: { gap: spacing.sm, paddingBottom: spacing.md },
});
