/** A phone's own system does this for its keyboards and screen readers. */
export function useBrowserKeyboard(): void {}
