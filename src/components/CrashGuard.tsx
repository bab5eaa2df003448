import {Component, type PropsWithChildren} from 'react';
import {ActionButton} from './ActionButton';
import {EmptyState} from './States';

/** Offers a fresh start if a screen fails to draw. */
export class CrashGuard extends Component<PropsWithChildren> {
  state = {hasCrashed: false};

  static getDerivedStateFromError() {
    return {hasCrashed: true};
  }

  render() {
    return this.state.hasCrashed ? (
      <EmptyState
        icon="error-outline"
        title="Something went wrong"
        hint="What you have saved is safe, unsent entries too.">
        <ActionButton
          title="Start again"
          onPress={() => this.setState({hasCrashed: false})}
        />
      </EmptyState>
    ) : (
      this.props.children
    );
  }
}
