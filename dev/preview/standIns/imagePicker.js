/** Opens the browser's file chooser. Unlike the phone's adapter, it does not scale the picture. */
export function pickImage() {
  return new Promise((resolve) => {
    const input = document.createElement('input');
    input.type = 'file';
    input.accept = 'image/jpeg,image/png,image/webp';
    input.addEventListener('change', () => resolve(input.files[0].arrayBuffer()));
    input.addEventListener('cancel', () => resolve(null));
    input.click();
  });
}
