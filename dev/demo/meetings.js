export async function seedMeetings() {}
