export async function createPushServerStandIns() {
  return { env: {}, services: {}, controls: {}, registerRoutes() {} };
}
