import { Column, Row } from './Layout';
import { OptionCard } from './OptionCard';
import { useIsTextEnlarged } from '../../hooks/useIsTextEnlarged';

/**
 * Shows option cards two to a line, or one to a line when the text is enlarged.
 *
 * @param {{options: Parameters<typeof OptionCard>[0][]}} props
 */
export function OptionGrid({ options, isSingleColumn = false }) {
  const isCompact = !useIsTextEnlarged() && !isSingleColumn;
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
