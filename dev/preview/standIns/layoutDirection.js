import { createRef, useImperativeHandle, useState } from 'react';
import { StyleSheet, View } from 'react-native';

const rootRef = createRef();

/** I18nManager does nothing in a browser, so the direction is set on the document and the root view. */
export async function applyLayoutDirection(direction) {
  document.documentElement.dir = direction;
  rootRef.current.setDirection(direction);
}

export function DirectionRoot({ children }) {
  const [direction, setDirection] = useState('ltr');
  useImperativeHandle(rootRef, () => ({ setDirection }), []);
  return (
    <View dir={direction} style={StyleSheet.absoluteFill}>
      {children}
    </View>
  );
}
