import { Badge } from './Badge';
import { Row } from './Layout';

export function BadgeList({ labels }) {
  return (
    <Row gap="sm" isWrapping>
      {labels.map((label, index) => (
        <Badge key={index} label={label} />
      ))}
    </Row>
  );
}
