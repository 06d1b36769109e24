// What the notice and the explanation both say about who keeps what.

export const RELAY_KEEPS = 'Our relay keeps none of it after the answer comes back.';

/** Only an operator with Mistral's zero-retention agreement may build with the setting on. */
export function mistralKeeps(): string {
  return process.env.EXPO_PUBLIC_MISTRAL_ZERO_RETENTION === 'true'
    ? 'Mistral has agreed to keep none of it either.'
    : 'Mistral may keep requests for up to 30 days to watch for abuse.';
}
