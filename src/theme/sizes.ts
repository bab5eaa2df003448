export const sizes = {
  gap: 10,
  padding: 15,
  radius: 10,
  /** The least that a gloved finger can hit. */
  target: 48,
  largeTarget: 64,
  /** Keeps lines readable on a tablet. */
  contentWidth: 720,
} as const;
