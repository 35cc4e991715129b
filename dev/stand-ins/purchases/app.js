export function createPurchasesAppStandIns() {
  return {};
}
