const ADDRESS_PATTERN =
  /^(https?):\/\/([a-z\d]([a-z\d.-]*[a-z\d])?)(:\d{1,5})?(\/[\w./~%-]*)?$/i;

/** The hosts that both platforms' release builds may reach without TLS. */
const LOOPBACK_HOSTS = ['localhost', '127.0.0.1'];

/** Assumes HTTPS if `text` names no scheme, and drops trailing slashes. Returns null for an invalid address. */
export function normalizeServerAddress(text: string): string | null {
  const address = text.includes('://') ? text.trim() : `https://${text.trim()}`;
  const match = ADDRESS_PATTERN.exec(address);
  if (!match) {
    return null;
  }
  const [, scheme, host, , port = '', path = ''] = match;
  return `${scheme}://${host}${port}`.toLowerCase() + path.replace(/\/+$/, '');
}

/** `serverUrl` is a result of `normalizeServerAddress`. */
export function isSecureAddress(serverUrl: string): boolean {
  const [, scheme, host] = ADDRESS_PATTERN.exec(serverUrl) ?? [];
  return scheme === 'https' || LOOPBACK_HOSTS.includes(host);
}
