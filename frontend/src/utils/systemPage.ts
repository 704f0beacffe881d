type StepAside = (aside: boolean) => void;

const dialogs = new Set<StepAside>();

/** For a dialog that would stay in front of the system's own pages. Returns the way to stop. */
export function stepAsideForSystemPages(stepAside: StepAside): () => void {
  dialogs.add(stepAside);
  return () => void dialogs.delete(stepAside);
}

/** Every sign-in page, picker and share sheet opens through this, so that none is left under one of our dialogs. */
export async function withSystemPage<T>(open: () => Promise<T>): Promise<T> {
  const inTheWay = [...dialogs];
  inTheWay.forEach((stepAside) => stepAside(true));
  try {
    // Only then, because a browser opens a pop-up only straight after a press.
    if (inTheWay.length > 0) await new Promise(requestAnimationFrame);
    return await open();
  } finally {
    inTheWay.forEach((stepAside) => stepAside(false));
  }
}
