/** These are kept on the phone, for use without a signal. */
export const storedTopics = [
  'account',
  'overview',
  'windrow',
  'log',
  'warnings',
  'places',
  'contacts',
  'materialTypes',
  'users',
  'lots',
  'lot',
  'batches',
  'batch',
  'deliveries',
  'documents',
  'document',
  'voidedIds',
] as const;

/** The first part of every query key. A change names the topics it outdates. */
export type Topic =
  | (typeof storedTopics)[number]
  | 'recentLogs'
  | 'intakeHints'
  | 'lotToCorrect'
  | 'nextSlip'
  | 'documentSearch'
  | 'file';

export type TopicKey = readonly [Topic, ...unknown[]];

declare module '@tanstack/react-query' {
  interface Register {
    queryKey: TopicKey;
  }
}
