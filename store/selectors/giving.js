import { createSelector } from '@reduxjs/toolkit';

import { createListSelector } from './records';
import { selectUser } from './user';
import { getRaisedMinor } from '../../utils/donation';
import { sortNewestFirst } from '../../utils/sort';

const FEATURED_PROJECT_COUNT = 2;

const selectProjects = createListSelector('projects');

/** Accepts any text as projectId, since it can come from a link. */
export const selectProject = (state, projectId) =>
  selectProjects(state).find((project) => project.id === projectId);

export const selectLiveProjects = createSelector([selectProjects], (projects) =>
  sortNewestFirst(projects.filter((project) => project.status === 'live')),
);

/** The newest projects that are short of their goal. */
export const selectFeaturedProjects = createSelector([selectLiveProjects], (projects) =>
  projects
    .filter((project) => project.raisedMinor < project.goalMinor)
    .slice(0, FEATURED_PROJECT_COUNT),
);

export const selectDonations = createSelector([createListSelector('donations')], (donations) =>
  sortNewestFirst(donations),
);

export const selectVolunteerSignups = createSelector(
  [createListSelector('volunteerSignups')],
  (signups) => sortNewestFirst(signups),
);

function calculateTotal(allDonations, currency) {
  const donations = allDonations.filter((donation) => donation.currency === currency);
  return {
    currency,
    givenMinor: donations.reduce((sum, donation) => sum + getRaisedMinor(donation), 0),
    donationCount: donations.length,
    projectCount: new Set(donations.map((donation) => donation.projectId)).size,
  };
}

/** A total per currency that the user gave in, the preferred currency first. It is never empty. */
export const selectGivingTotals = createSelector(
  [selectDonations, (state) => selectUser(state)?.currency],
  (allDonations, preferredCurrency) => {
    const donations = allDonations.filter((donation) => getRaisedMinor(donation) > 0);
    const currencies = [...new Set(donations.map((donation) => donation.currency))].sort(
      (first, second) => Number(second === preferredCurrency) - Number(first === preferredCurrency),
    );
    return (currencies.length > 0 ? currencies : [preferredCurrency]).map((currency) =>
      calculateTotal(donations, currency),
    );
  },
);
