import { createElement, memo, type FunctionComponent } from 'react';
import useLatestCallback from 'use-latest-callback';

/** Like `memo`, but a new `onPress` alone causes no render. A press calls the latest. */
export function memoButton<Props extends { onPress: () => void }>(
  button: FunctionComponent<Props>,
): FunctionComponent<Props> {
  const kept = memo(button);
  return function MemoButton(props) {
    return createElement(kept, { ...props, onPress: useLatestCallback(props.onPress) });
  };
}
