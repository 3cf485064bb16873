import { useRecord } from '../../hooks/useRecord';
import { DonationRow } from '../give/DonationRow';

function DonationEntryRow({ entry }) {
  const donation = useRecord('donations', entry.entityId);
  return donation ? <DonationRow donation={donation} /> : null;
}

export const givingRows = { donation: DonationEntryRow };
