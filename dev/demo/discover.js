export async function seedDiscover() {}
