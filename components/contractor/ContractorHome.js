export function ContractorHome() {
  return null;
}
