/** @type {Record<string, import('./applyOps').OptimisticResult>} */
export const trainingResults = {};
