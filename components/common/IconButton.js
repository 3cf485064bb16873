import { StyleSheet } from 'react-native';

import { IconTile } from './IconTile';
import { showErrorToast } from './Toast';
import { Touchable } from './Touchable';
import { useAsyncAction } from '../../hooks/useAsyncAction';
import { sizes } from '../../theme/tokens';

export function IconButton({ label, icon, tone, onPress }) {
  const [handlePress] = useAsyncAction(() => onPress(), showErrorToast);
  return (
    <Touchable role="button" aria-label={label} onPress={handlePress} style={styles.button}>
      <IconTile icon={icon} tone={tone} />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    width: sizes.touchTarget,
    height: sizes.touchTarget,
    alignItems: 'center',
    justifyContent: 'center',
  },
});
