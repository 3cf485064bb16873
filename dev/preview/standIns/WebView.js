export function WebView() {
  return null;
}
