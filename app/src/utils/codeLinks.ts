export interface CodeLink {
  code: string;
  /** Only links into the installed app name their server. */
  serverUrl?: string;
}

export const installedAppLink = (serverUrl: string, code: string) =>
  `multioutletpos://join?code=${code}&server=${encodeURIComponent(serverUrl)}`;

/** Reads a link to the web app or to the installed one. */
export function readCodeLink(url: string): CodeLink | null {
  const parameters = new URLSearchParams(url.slice(url.search(/[?#][^#]*$/) + 1));
  const code = parameters.get('code');
  return code ? {code, serverUrl: parameters.get('server') ?? undefined} : null;
}
