import { Text, type TextProps } from "react-native";

import { fontFamilies } from "../../../theme/typography";

interface ClockTextProps extends TextProps {
  size: number;
  color: string;
  weight?: "regular" | "medium" | "semiBold" | "bold";
}

/** The Clock cannot scroll, so its callers compute `size` from the text scale and the space. */
export function ClockText({
  size,
  color,
  weight = "medium",
  style,
  ...props
}: ClockTextProps) {
  const textStyle = {
    color,
    fontFamily: fontFamilies[weight],
    fontSize: size,
    lineHeight: size * 1.3,
  };

  return (
    <Text {...props} allowFontScaling={false} style={[textStyle, style]} />
  );
}
