import type { Auth } from 'firebase/auth';

const TIME_LIMIT_MS = 10_000;

function apiOf({ config, emulatorConfig: local }: Auth): string {
  return local
    ? `${local.protocol}://${local.host}:${local.port}/${config.apiHost}`
    : `${config.apiScheme}://${config.apiHost}`;
}

/** The SDK revokes only an access token, and an iPhone gives a code, so this uses Authentication's own HTTP API. */
export async function revokeApple(auth: Auth, code: string, bundleId: string): Promise<void> {
  const idToken = await auth.currentUser?.getIdToken();
  const giveUp = new AbortController();
  const timer = setTimeout(() => giveUp.abort(), TIME_LIMIT_MS);
  const response = await fetch(`${apiOf(auth)}/v2/accounts:revokeToken?key=${auth.config.apiKey}`, {
    method: 'POST',
    headers: { 'Content-Type': 'application/json', 'X-Ios-Bundle-Identifier': bundleId },
    body: JSON.stringify({ providerId: 'apple.com', tokenType: 'CODE', token: code, idToken }),
    signal: giveUp.signal,
  }).finally(() => clearTimeout(timer));
  if (!response.ok) throw new Error(`Apple's token was not revoked (${response.status}).`);
}
