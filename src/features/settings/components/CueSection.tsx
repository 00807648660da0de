import { useTranslation } from "react-i18next";

import { Section } from "../../../components/Section";
import { SwitchRow } from "../../../components/SwitchRow";
import { COUNT_DIRECTIONS } from "../../../models/Settings";
import { useAppTheme } from "../../../theme/appTheme";
import { getCardStyle } from "../../../theme/surfaces";
import { useSetting } from "../hooks/useSetting";
import { Lockable } from "./Lockable";
import { PickerRow } from "./PickerRow";

export function CueSection() {
  const { t } = useTranslation();
  const cardStyle = getCardStyle(useAppTheme());
  const cueVoice = useSetting("cueVoice");
  const cueBeep = useSetting("cueBeep");
  const cueHaptic = useSetting("cueHaptic");
  const turnClick = useSetting("turnClick");
  const announcePeriods = useSetting("announcePeriods");
  const countDirection = useSetting("countDirection");

  return (
    <Section title={t("settings.cues")}>
      <Lockable style={cardStyle}>
        <SwitchRow
          {...cueVoice}
          icon="account-voice"
          label={t("settings.cueVoice")}
        />
        <SwitchRow
          {...cueBeep}
          icon="bell-outline"
          label={t("settings.cueBeep")}
        />
        <SwitchRow
          {...cueHaptic}
          icon="vibrate"
          label={t("settings.cueHaptic")}
        />
        <SwitchRow
          {...turnClick}
          icon="gesture-tap"
          label={t("settings.turnClick")}
        />
      </Lockable>
      <Lockable style={cardStyle}>
        <SwitchRow
          {...announcePeriods}
          icon="bullhorn-outline"
          label={t("settings.announcePeriods")}
          description={t("settings.announcePeriodsHint")}
        />
        <PickerRow
          {...countDirection}
          icon="swap-vertical"
          label={t("settings.countDirection")}
          description={t(
            `settings.countDirectionHints.${countDirection.value}`,
          )}
          options={COUNT_DIRECTIONS.map((value) => ({
            value,
            label: t(`settings.countDirections.${value}`),
          }))}
        />
      </Lockable>
    </Section>
  );
}
