export interface ShopLink {
  serverUrl: string;
  outletId: string;
  tableCode: string | null;
}

export const shopUrl = ({serverUrl, outletId, tableCode}: ShopLink) =>
  `${serverUrl.replace(/\/$/, '')}/shop?outlet=${outletId}${tableCode ? `&table=${tableCode}` : ''}`;

/** Reads a shop's web address, or `multioutletpos://shop?server=…&outlet=…`. React Native's URL cannot. */
export function readShopLink(text: string): ShopLink | null {
  const [, origin, query] =
    /^(?:(https?:\/\/[^?#\s]+)\/|multioutletpos:\/\/)shop(?:\.html)?\/?\?([^#\s]*)/i.exec(
      text.trim(),
    ) ?? [];
  const value = (name: string) => new RegExp(`(?:^|&)${name}=([^&]+)`).exec(query ?? '')?.[1];
  const serverUrl = origin ?? value('server')?.replace(/%3A/gi, ':').replace(/%2F/gi, '/');
  const outletId = value('outlet');
  return serverUrl && outletId && /^[0-9a-f-]{36}$/.test(outletId)
    ? {serverUrl, outletId, tableCode: value('table') ?? null}
    : null;
}
