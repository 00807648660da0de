import { memo, useId } from "react";
import Svg, { Circle, Defs, RadialGradient, Stop } from "react-native-svg";

import type { Color } from "../models/Color";
import { useAppTheme } from "../theme/appTheme";

const SHADES = {
  black: {
    highlight: "#676B70",
    body: "#1D1E21",
    edge: "#050506",
    outline: "#FFFFFF73",
  },
  white: {
    highlight: "#FFFFFF",
    body: "#ECEAE4",
    edge: "#C9C6BC",
    outline: "#00000059",
  },
};

const FLAT_SHADES = {
  black: {
    highlight: "#000000",
    body: "#000000",
    edge: "#000000",
    outline: "#FFFFFF",
  },
  white: {
    highlight: "#FFFFFF",
    body: "#FFFFFF",
    edge: "#FFFFFF",
    outline: "#000000",
  },
};

interface StoneProps {
  color: Color;
  size: number;
}

function StoneView({ color, size }: StoneProps) {
  const { isHighContrast } = useAppTheme();
  const gradientId = useId();
  const shades = (isHighContrast ? FLAT_SHADES : SHADES)[color];
  const strokeWidth = isHighContrast ? 1.5 : 0.75;

  return (
    <Svg width={size} height={size} style={{ minWidth: size }} aria-hidden>
      <Defs>
        <RadialGradient
          id={gradientId}
          cx="35%"
          cy="30%"
          fx="35%"
          fy="30%"
          r="75%"
        >
          <Stop offset={0} stopColor={shades.highlight} />
          <Stop offset={0.55} stopColor={shades.body} />
          <Stop offset={1} stopColor={shades.edge} />
        </RadialGradient>
      </Defs>
      <Circle
        cx={size / 2}
        cy={size / 2}
        r={(size - strokeWidth) / 2}
        fill={`url(#${gradientId})`}
        stroke={shades.outline}
        strokeWidth={strokeWidth}
      />
    </Svg>
  );
}

export const Stone = memo(StoneView);
