import { useSelector } from 'react-redux';

import { selectRecords } from '../store/selectors/records';

/**
 * Returns one record, or undefined if it does not exist or has just been deleted.
 *
 * @param {keyof import('../store/cacheSlice').Records} entity
 */
export function useRecord(entity, id) {
  return useSelector((state) => selectRecords(state)[entity][id]);
}
