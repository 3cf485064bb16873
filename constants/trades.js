/** The icon of each translated trade. Any other trade is free text. */
export const TRADE_ICONS = new Map([
  ['solar', 'sunny-outline'],
  ['tailoring', 'cut-outline'],
  ['carpentry', 'hammer-outline'],
  ['plumbing', 'water-outline'],
  ['electrical', 'flash-outline'],
  ['welding', 'flame-outline'],
  ['mechanics', 'car-outline'],
  ['cooking', 'restaurant-outline'],
  ['computing', 'laptop-outline'],
  ['phoneRepair', 'phone-portrait-outline'],
  ['farming', 'leaf-outline'],
  ['beauty', 'sparkles-outline'],
]);

export function getTradeIcon(trade) {
  return TRADE_ICONS.get(trade) ?? 'construct-outline';
}
