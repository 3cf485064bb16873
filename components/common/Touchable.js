import { Pressable, StyleSheet } from 'react-native';

/** The base of every control. It needs text among its children, or an `aria-label`. */
export function Touchable({ role = 'button', isDisabled = false, style, ...props }) {
  return (
    <Pressable
      role={role}
      disabled={isDisabled}
      style={({ pressed }) => [style, pressed && styles.pressed]}
      {...props}
    />
  );
}

const styles = StyleSheet.create({
  pressed: { opacity: 0.65 },
});
