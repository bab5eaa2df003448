export const sizes = {
  gap: 10,
  padding: 15,
  radius: 10,
  /** The least that a gloved finger can hit. */
  target: 48,
  largeTarget: 64,
  /** Keeps lines readable on a tablet. */
  contentWidth: 720,
  /** Android's largest system text. iOS goes on to 3.5, where a line holds no whole word. */
  maxTextScale: 2,
  /** For words that have no room to wrap, as on a button or a tag. */
  maxTightTextScale: 1.3,
} as const;
