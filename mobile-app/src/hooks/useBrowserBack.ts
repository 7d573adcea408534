/** A phone's Back already reaches modals and the navigator, so only the web twin has work to do. */
export const useBrowserBack: (onBack: (() => void) | null, isDirty: boolean) => void = () => undefined;
