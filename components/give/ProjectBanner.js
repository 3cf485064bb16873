import { Image } from 'expo-image';
import { StyleSheet } from 'react-native';

import { useServices } from '../../hooks/useServices';
import { spacing } from '../../theme/tokens';
import { Hero } from '../common/Hero';
import { Row } from '../common/Layout';
import { StarEmblem } from '../common/StarEmblem';

const BANNER_ICONS = ['heart', 'gift', 'people', 'leaf'];

/**
 * The project's image over a generated banner, which shows while the image is absent, loading or
 * unreachable. `badge` is shown in a corner.
 *
 * @param {{project: {id?: string, imageUrl: string}}} props An `imageUrl` may be a path on the API.
 */
export function ProjectBanner({ project: { id = '0', imageUrl }, badge, style }) {
  const { apiUrl } = useServices();
  const getIcon = (offset) => BANNER_ICONS[(id.charCodeAt(0) + offset) % BANNER_ICONS.length];
  return (
    <Hero style={[styles.banner, style]}>
      <StarEmblem icon={getIcon(1)} tone="hero" size={56} />
      <StarEmblem icon={getIcon(0)} size={104} />
      <StarEmblem icon={getIcon(2)} tone="hero" size={56} />
      {imageUrl ? (
        <Image
          aria-hidden
          source={{ uri: imageUrl.startsWith('/') ? apiUrl + imageUrl : imageUrl }}
          style={StyleSheet.absoluteFill}
        />
      ) : null}
      {badge ? <Row style={styles.badge}>{badge}</Row> : null}
    </Hero>
  );
}

const styles = StyleSheet.create({
  banner: {
    aspectRatio: 2.2,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    padding: 0,
  },
  badge: { position: 'absolute', top: spacing.md, start: spacing.md, end: spacing.md },
});
