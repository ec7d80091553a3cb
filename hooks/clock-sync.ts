export function useClockEventSync(): void {}
