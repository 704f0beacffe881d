import { z } from 'zod';

const ROLE = 'roles/firebaserules.firestoreServiceAgent';
const TIME_LIMIT_MS = 30_000;

const projectSchema = z.object({ projectNumber: z.string() });
const policySchema = z.object({
  bindings: z.array(z.object({ role: z.string(), members: z.array(z.string()) })).default([]),
});

/** Google Cloud's Resource Manager API. */
export interface ResourceManager {
  address: string;
  accessToken(): Promise<string>;
}

/**
 * The Storage rules read Firestore, so without this role they refuse every upload. The Firebase CLI grants it only
 * when it can ask and the rules have changed, and carries on if that fails.
 */
export async function checkStorageRole(projectId: string, api: ResourceManager): Promise<void> {
  const token = await api.accessToken().catch((cause) => {
    throw new Error('Run "gcloud auth application-default login", then try again.', { cause });
  });
  async function ask(method: 'GET' | 'POST', action = '') {
    const response = await fetch(`${api.address}/v1/projects/${encodeURIComponent(projectId)}${action}`, {
      method,
      headers: { Authorization: `Bearer ${token}`, 'X-Goog-User-Project': projectId },
      signal: AbortSignal.timeout(TIME_LIMIT_MS),
    });
    if (response.ok) return response.json();
    throw new Error(
      `The roles of ${projectId} could not be read (${response.status}). ${await response.text()}`,
    );
  }

  const { projectNumber } = projectSchema.parse(await ask('GET'));
  const { bindings } = policySchema.parse(await ask('POST', ':getIamPolicy'));
  const member = `serviceAccount:service-${projectNumber}@gcp-sa-firebasestorage.iam.gserviceaccount.com`;
  if (bindings.some(({ role, members }) => role === ROLE && members.includes(member))) return;
  throw new Error(
    `The Storage rules cannot read Firestore, so every upload would fail. Run this, then try again:
gcloud projects add-iam-policy-binding ${projectId} --member=${member} --role=${ROLE}`,
  );
}
