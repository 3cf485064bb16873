import { Children, useImperativeHandle, useState } from 'react';
import { View } from 'react-native';

/** Shows one page at a time, without the swipe gesture. */
export function PagerView({ ref, style, onPageSelected, children }) {
  const [pageIndex, setPageIndex] = useState(0);
  useImperativeHandle(ref, () => ({
    setPage(position) {
      setPageIndex(position);
      onPageSelected({ nativeEvent: { position } });
    },
  }));
  return <View style={style}>{Children.toArray(children)[pageIndex]}</View>;
}
