import { useWindowDimensions } from 'react-native';

import { Column, Row } from './Layout';
import { OptionCard } from './OptionCard';

const MAX_COMPACT_FONT_SCALE = 1.3;

/**
 * Shows option cards two to a line, or one to a line when the text is enlarged.
 *
 * @param {{options: Parameters<typeof OptionCard>[0][]}} props
 */
export function OptionGrid({ options, isSingleColumn = false }) {
  const { fontScale } = useWindowDimensions();
  const isCompact = !isSingleColumn && fontScale <= MAX_COMPACT_FONT_SCALE;
  const cards = options.map((option) => (
    <OptionCard key={option.label} {...option} isCompact={isCompact} />
  ));
  return isCompact ? (
    <Row gap="sm" isWrapping>
      {cards}
    </Row>
  ) : (
    <Column gap="sm">{cards}</Column>
  );
}
