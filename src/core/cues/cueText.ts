import type { Language } from "../../models/Language";
import type { Cue, CueNumber, CuePhrase } from "./cue";

interface Vocabulary {
  /** Words from 1 upward. Engines read bare digits in ways that a timekeeper would not. */
  countdown: string[];
  countUp: string[];
  formatElapsed(seconds: number): string;
  formatPeriodsLeft(count: number): string;
  overtime: string;
  lastPeriod: string;
  timeout: string;
  separator: string;
}

const ENGLISH_NUMBERS =
  "one two three four five six seven eight nine ten".split(" ");
const JAPANESE_NUMBERS =
  "いち に さん よん ご ろく なな はち きゅう じゅう".split(" ");
const CHINESE_NUMBERS = "一 二 三 四 五 六 七 八 九 十".split(" ");

const VOCABULARIES: Record<Language, Vocabulary> = {
  en: {
    countdown: ENGLISH_NUMBERS,
    countUp: ENGLISH_NUMBERS,
    formatElapsed: (seconds) => `${seconds} seconds`,
    formatPeriodsLeft: (count) => `${count} periods left`,
    overtime: "Byo-yomi",
    lastPeriod: "Last period",
    timeout: "Time is up",
    separator: ", ",
  },
  ja: {
    countdown: JAPANESE_NUMBERS,
    countUp: JAPANESE_NUMBERS,
    formatElapsed: (seconds) => `${seconds}秒`,
    formatPeriodsLeft: (count) => `残り${count}回です`,
    overtime: "秒読みに入ります",
    lastPeriod: "最後の秒読みです",
    timeout: "時間切れです",
    separator: "、",
  },
  ko: {
    // Korean counts down in Sino-Korean numerals and up in native numerals.
    countdown: "일 이 삼 사 오 육 칠 팔 구 십".split(" "),
    countUp: "하나 둘 셋 넷 다섯 여섯 일곱 여덟 아홉".split(" "),
    formatElapsed: (seconds) => `${seconds}초`,
    formatPeriodsLeft: (count) => `${count}회 남았습니다`,
    overtime: "초읽기를 시작합니다",
    lastPeriod: "마지막 초읽기입니다",
    timeout: "시간패입니다",
    separator: ", ",
  },
  zh: {
    countdown: CHINESE_NUMBERS,
    countUp: CHINESE_NUMBERS,
    formatElapsed: (seconds) => `${seconds}秒`,
    formatPeriodsLeft: (count) => `还剩${count === 2 ? "两" : count}次`,
    overtime: "开始读秒",
    lastPeriod: "最后一次读秒",
    timeout: "超时判负",
    separator: "，",
  },
};

/** Returns an empty string for a cue that has no words. */
export function formatCueText(
  { number, phrase }: Cue,
  language: Language,
): string {
  const vocabulary = VOCABULARIES[language];
  return [
    number && formatNumber(number, vocabulary),
    phrase && formatPhrase(phrase, vocabulary),
  ]
    .filter(Boolean)
    .join(vocabulary.separator);
}

function formatNumber({ type, value }: CueNumber, vocabulary: Vocabulary) {
  return type === "elapsedSeconds"
    ? vocabulary.formatElapsed(value)
    : vocabulary[type][value - 1];
}

function formatPhrase(phrase: CuePhrase, vocabulary: Vocabulary) {
  return phrase.type === "periodsLeft"
    ? vocabulary.formatPeriodsLeft(phrase.count)
    : vocabulary[phrase.type];
}
