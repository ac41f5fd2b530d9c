import { Component, Fragment, type ComponentType, type ReactNode } from 'react';

import { useWording } from '../hooks/useWording';
import { FullMessage } from './FullMessage';

type Props = {
  /** Goes around the message that replaces the children. */
  frame?: ComponentType<{ children: ReactNode }>;
  children: ReactNode;
};

type State = { crashed: boolean };

/** Keeps a fault in one view from taking down the others. The services run on regardless. */
export class CrashGuard extends Component<Props, State> {
  state = { crashed: false };

  static getDerivedStateFromError(): State {
    return { crashed: true };
  }

  render(): ReactNode {
    const { frame: Frame = Fragment, children } = this.props;
    if (!this.state.crashed) return children;
    return (
      <Frame>
        <CrashMessage onRetry={() => this.setState({ crashed: false })} />
      </Frame>
    );
  }
}

function CrashMessage({ onRetry }: { onRetry: () => void }): ReactNode {
  const { t } = useWording();
  return (
    <FullMessage
      icon="alert-circle-outline"
      title={t('shell.crashed.title')}
      text={t('shell.crashed.text')}
      action={{ label: t('common.retry'), onPress: onRetry }}
    />
  );
}
