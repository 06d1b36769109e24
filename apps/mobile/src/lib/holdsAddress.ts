/** What may follow an address in prose without being part of it. */
const ADDRESS_END = /^[.,;:!?*_]*(?:$|[\s)\]<>"'”’»。，、）])/;

/** Whether the text holds exactly this web address, not merely a longer one that begins with it. */
export function holdsAddress(text: string, address: string): boolean {
  if (!/^https?:\/\//i.test(address)) return false;
  for (let at = text.indexOf(address); at >= 0; at = text.indexOf(address, at + 1)) {
    const end = at + address.length;
    if (ADDRESS_END.test(text.slice(end, end + 8))) return true;
  }
  return false;
}
