import { LOOPBACK, PORTS, PROJECT_ID } from '../../../dev/emulators/settings';

/** The links of one kind that the Auth emulator would have emailed to an address. */
export async function linksSentTo(address: string, kind: string): Promise<string[]> {
  const sent = await fetch(`http://${LOOPBACK}:${PORTS.auth}/emulator/v1/projects/${PROJECT_ID}/oobCodes`);
  const { oobCodes } = (await sent.json()) as {
    oobCodes: Record<'email' | 'requestType' | 'oobLink', string>[];
  };
  return oobCodes
    .filter(({ email, requestType }) => email === address && requestType === kind)
    .map(({ oobLink }) => oobLink);
}
