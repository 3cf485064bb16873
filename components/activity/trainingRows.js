export const trainingRows = {};
