export async function pickImage() {}
