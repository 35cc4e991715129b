export async function createPurchasesServerStandIns() {
  return { env: {}, services: {}, controls: {}, registerRoutes() {} };
}
