import { Column, Row } from './Layout';
import { StarEmblem } from './StarEmblem';
import { Text } from './Text';

/** The top of a Hero whose headline is words and not a figure. */
export function HeroHeadline({ icon, label, title, message }) {
  return (
    <Column gap="xs">
      <Row>
        <Column isFlexible>
          <Text variant="label" color="onHeroMuted">
            {label}
          </Text>
          <Text role="heading" variant="screenTitle" color="onHero">
            {title}
          </Text>
        </Column>
        <StarEmblem icon={icon} size={64} />
      </Row>
      {message ? <Text color="onHeroMuted">{message}</Text> : null}
    </Column>
  );
}
