export const cmaps: Record<string, string>;
