import {
  MaterialDesignIcons,
  type MaterialDesignIconsIconName,
} from "@react-native-vector-icons/material-design-icons/static";

export type IconName = MaterialDesignIconsIconName;

interface AppIconProps {
  /** Paper passes icon names as plain strings. */
  name: string;
  size: number;
  color?: string;
}

/** A decorative icon. The control around it carries the accessibility label. */
export function AppIcon({ name, size, color }: AppIconProps) {
  return (
    <MaterialDesignIcons
      name={name as IconName}
      size={size}
      color={color}
      allowFontScaling={false}
      aria-hidden
    />
  );
}
