export const givingRows = {};
