/** A number that is called at a fixed remaining time. */
export interface CueNumber {
  remainingSeconds: number;
  type: "countdown" | "countUp" | "elapsedSeconds";
  value: number;
}

export type CuePhrase =
  | { type: "overtime" | "lastPeriod" | "timeout" }
  | { type: "periodsLeft"; count: number };

/** One signal to the players. It is spoken as the number followed by the phrase. */
export interface Cue {
  isLoss: boolean;
  number: CueNumber | null;
  phrase: CuePhrase | null;
}
