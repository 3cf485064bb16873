export function BeneficiaryHome() {
  return null;
}
