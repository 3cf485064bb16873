import { isolateText } from '../../locales/i18n';
import { Card } from '../common/Card';
import { GoalProgress } from '../common/GoalProgress';
import { Icon } from '../common/Icon';
import { Summary } from '../common/ListRow';

/** @param {import('./PublicProjectCard').ProjectProps & {onPress?: () => void}} props */
export function ProjectSummaryCard({ project, onPress }) {
  return (
    <Card onPress={onPress}>
      <Summary
        icon="heart-outline"
        title={isolateText(project.title)}
        trailing={onPress && <Icon name="chevron-forward" size={18} color="textMuted" />}
      />
      <GoalProgress {...project} />
    </Card>
  );
}
