export async function shareDownload() {}
