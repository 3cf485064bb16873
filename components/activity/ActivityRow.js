import { memo } from 'react';

import { givingRows } from './givingRows';
import { trainingRows } from './trainingRows';
import { walletRows } from './walletRows';

/** The component that puts an audit entry into words, by the entry's entity. */
const ROWS_BY_ENTITY = { ...walletRows, ...trainingRows, ...givingRows };

export const hasActivityRow = (entry) => entry.entity in ROWS_BY_ENTITY;

export const ActivityRow = memo(function ActivityRow({ entry }) {
  const EntityRow = ROWS_BY_ENTITY[entry.entity];
  return <EntityRow entry={entry} />;
});
