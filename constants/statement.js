/** How far a deposit or donation is verified, strongest first. Their totals are never combined. */
export const PAYMENT_STATUSES = {
  confirmed: { tone: 'success', icon: 'shield-checkmark-outline' },
  selfReported: { tone: 'primary', icon: 'create-outline' },
  unsynced: { tone: 'warning', icon: 'cloud-offline-outline' },
};
