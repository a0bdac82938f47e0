import { useState } from 'react';

/** A view's size, and the `onLayout` that measures it. */
export function useSize() {
  const [size, setSize] = useState({ width: 0, height: 0 });
  // A hidden page measures as nothing, and keeps its last size.
  const onLayout = ({ nativeEvent: { layout } }) => layout.width > 0 && setSize(layout);
  return [size, onLayout];
}
