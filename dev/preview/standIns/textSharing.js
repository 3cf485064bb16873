export async function shareText() {}
