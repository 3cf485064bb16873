import { createSelector } from '@reduxjs/toolkit';

import { selectRecords } from './records';
import { selectActiveAllocations } from './wallet';
import { sortNewestFirst } from '../../utils/sort';

export const selectImpactAllocations = createSelector([selectActiveAllocations], (allocations) =>
  sortNewestFirst(allocations),
);

/** Totals over the programs that the member funds. A program counts once, however often it was funded. */
export const selectImpactSummary = createSelector(
  [selectActiveAllocations, (state) => selectRecords(state).programs],
  (allocations, programsById) => {
    const programIds = new Set(allocations.map((allocation) => allocation.programId));
    const programs = [...programIds].map((id) => programsById[id]).filter(Boolean);
    const sumOverPrograms = (getValue) =>
      programs.reduce((total, program) => total + getValue(program), 0);

    const traineeCount = sumOverPrograms((program) => program.enrollmentCount);
    const weightedPercent = sumOverPrograms(
      (program) => program.completionPercent * program.enrollmentCount,
    );
    return {
      programCount: programs.length,
      traineeCount,
      graduateCount: sumOverPrograms((program) => program.graduateCount),
      completionPercent: traineeCount === 0 ? 0 : Math.floor(weightedPercent / traineeCount),
    };
  },
);
