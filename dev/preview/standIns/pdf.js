/** Opens the document in a new tab, from which the browser can print it. */
export async function sharePdf({ html }) {
  window.open(URL.createObjectURL(new Blob([html], { type: 'text/html' })));
}
