import { StyleSheet } from 'react-native';

import { ProjectBanner } from './ProjectBanner';
import { isolateText } from '../../locales/i18n';
import { spacing } from '../../theme/tokens';
import { Card } from '../common/Card';
import { GoalProgress } from '../common/GoalProgress';
import { Column } from '../common/Layout';
import { Caption, Text } from '../common/Text';

/**
 * @param {object} props
 * @param {import('../../api/schema').components['schemas']['Project']} props.project
 * @param {import('react').ReactNode} [props.badge] Shown in a corner of the banner.
 */
export function ProjectCard({ project, badge, onPress }) {
  return (
    <Card onPress={onPress} style={styles.card}>
      <ProjectBanner project={project} badge={badge} style={styles.banner} />
      <Column gap="md" style={styles.content}>
        <Column>
          <Text variant="button">{isolateText(project.title)}</Text>
          <Caption numberOfLines={2}>{isolateText(project.description)}</Caption>
        </Column>
        <GoalProgress {...project} />
      </Column>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: 0, padding: 0 },
  banner: { borderRadius: 0 },
  content: { padding: spacing.lg, paddingTop: spacing.md },
});
