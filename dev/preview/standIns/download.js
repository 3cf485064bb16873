/** The browser owns the files that it saved. */
export function deleteDownloads() {}

/** Saves the response as a browser download. */
export async function shareDownload({ url, headers, fileName }) {
  const response = await fetch(url, { headers });
  if (!response.ok) {
    throw new Error(`download of ${url} failed with status ${response.status}`);
  }
  const link = document.createElement('a');
  link.href = URL.createObjectURL(await response.blob());
  link.download = fileName;
  link.click();
  URL.revokeObjectURL(link.href);
}
