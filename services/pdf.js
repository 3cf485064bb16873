export async function sharePdf() {}
