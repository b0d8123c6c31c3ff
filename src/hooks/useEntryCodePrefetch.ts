export function useEntryCodePrefetch(): void {}
