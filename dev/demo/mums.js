export async function seedMums() {}
