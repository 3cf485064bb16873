export function DonorHome() {
  return null;
}
