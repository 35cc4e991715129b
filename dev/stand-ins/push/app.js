export function createPushAppStandIns() {
  return {};
}
