export const COLORS = ["black", "white"] as const;

export type Color = (typeof COLORS)[number];

export function getOpponent(color: Color): Color {
  return color === "black" ? "white" : "black";
}
