/**
 * The relay address of a release build. The privacy notice promises encryption, so only https
 * passes.
 */
export function secureRelayUrl(address: string | undefined): string {
  if (!address || !/^https:\/\/[^\s/]+/i.test(address)) {
    throw new Error('Set EXPO_PUBLIC_RELAY_URL to the relay’s https:// address and build again.');
  }
  return address;
}
