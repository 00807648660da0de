import { useTranslation } from "react-i18next";

import { Section } from "../../../components/Section";
import { SwitchRow } from "../../../components/SwitchRow";
import { REDUCE_MOTION_MODES } from "../../../models/Settings";
import { useAppTheme } from "../../../theme/appTheme";
import { getCardStyle } from "../../../theme/surfaces";
import { useSetting } from "../hooks/useSetting";
import { Lockable } from "./Lockable";
import { PickerRow } from "./PickerRow";

export function AccessibilitySection() {
  const { t } = useTranslation();
  const theme = useAppTheme();
  const highContrast = useSetting("highContrast");
  const reduceMotion = useSetting("reduceMotion");

  return (
    <Section title={t("settings.accessibility")}>
      <Lockable style={getCardStyle(theme)}>
        <SwitchRow
          {...highContrast}
          icon="contrast-circle"
          label={t("settings.highContrast")}
        />
        <PickerRow
          {...reduceMotion}
          icon="motion-pause-outline"
          label={t("settings.reduceMotion")}
          options={REDUCE_MOTION_MODES.map((value) => ({
            value,
            label: t(`settings.${value}`),
          }))}
        />
      </Lockable>
    </Section>
  );
}
