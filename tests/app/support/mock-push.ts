export function createMockPush() {
  return {};
}
