import {Component, type PropsWithChildren} from 'react';
import {Interruption} from './Interruption';

/** Sits below the state, so stored data and an unsaved dive outlive a crash. */
export class ErrorBoundary extends Component<PropsWithChildren> {
  state = {hasCrashed: false};

  static getDerivedStateFromError = () => ({hasCrashed: true});

  render() {
    return this.state.hasCrashed ? (
      <Interruption
        about="crash"
        onPress={() => this.setState({hasCrashed: false})}
      />
    ) : (
      this.props.children
    );
  }
}
