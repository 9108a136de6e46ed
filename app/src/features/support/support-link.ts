/** Adds a prepared message to a link: as `body` for mail and SMS, and as `text` for chat links. */
export function buildSupportLink(supportUrl: string, message?: string): string {
  if (!message || /^tel:/i.test(supportUrl)) return supportUrl;
  const parameter = /^(mailto|sms):/i.test(supportUrl) ? 'body' : 'text';
  const [, address = '', query = '', fragment = ''] =
    /^([^?#]*)\??([^#]*)(.*)$/.exec(supportUrl) ?? [];
  // URLSearchParams writes a space as "+", which mail and SMS apps show literally.
  const otherPairs = query.split('&').filter((pair) => pair && !pair.startsWith(`${parameter}=`));
  return `${address}?${[...otherPairs, `${parameter}=${encodeURIComponent(message)}`].join('&')}${fragment}`;
}
