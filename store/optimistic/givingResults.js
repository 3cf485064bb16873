/** @type {Record<string, import('./applyOps').OptimisticResult>} */
export const givingResults = {};
