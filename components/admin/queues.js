/** The review queues, by the entity that prefixes their op. `countKey` is a key of QueueCounts. */
export const QUEUES = {
  deposit: { routeName: 'AdminDeposits', countKey: 'deposits', icon: 'wallet-outline' },
  application: {
    routeName: 'AdminApplications',
    countKey: 'applications',
    icon: 'document-text-outline',
  },
  contractor: { routeName: 'AdminContractors', countKey: 'contractors', icon: 'construct-outline' },
  project: { routeName: 'AdminProjects', countKey: 'projects', icon: 'heart-outline' },
};
