import cooking from '@iconify-icons/fluent-emoji-flat/cooking';
import fire from '@iconify-icons/fluent-emoji-flat/fire';
import fireExtinguisher from '@iconify-icons/fluent-emoji-flat/fire-extinguisher';
import { Component } from 'react';
import { Button } from '@/components/Button';
import { Screen } from '@/components/Screen';
import { StateMessage } from '@/components/StateMessage';

/** Replaces a screen that throws while rendering. Continuing remounts the navigator at its first screen. */
export class ErrorBoundary extends Component {
  state = { hasError: false };

  static getDerivedStateFromError() {
    return { hasError: true };
  }

  render() {
    if (!this.state.hasError) return this.props.children;
    return (
      <Screen>
        <StateMessage
          source={cooking}
          leftSource={fire}
          rightSource={fireExtinguisher}
          title="We burned that one"
          message="Something went wrong on this screen. Everything you’ve saved is still here."
        >
          <Button label="Back to the app" onPress={() => this.setState({ hasError: false })} />
        </StateMessage>
      </Screen>
    );
  }
}
