export const DEPOSIT_KIND_ICONS = { zakat: 'moon-outline', sadaqah: 'heart-outline' };

export const DEPOSIT_STATUS_BADGES = {
  recorded: { tone: 'primary', icon: 'time-outline' },
  received: { tone: 'success', icon: 'checkmark-circle' },
  rejected: { tone: 'danger', icon: 'close-circle' },
};
