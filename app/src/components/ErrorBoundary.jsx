import { Component } from 'react';
import { StyleSheet } from 'react-native';
import { palette } from '../constants/theme';
import { EmptyState } from './common';

export const FailureScreen = ({ onRetry }) => (
  <EmptyState
    icon="construct-outline"
    title="Sorry, something went wrong"
    hint="It’s nothing you did, and your chats are safe."
    action={{ label: 'Try again', onPress: onRetry }}
    style={styles.screen}
  />
);

/** Replaces a tree that failed to render, and passes the error to `onError`. */
export class ErrorBoundary extends Component {
  state = { hasFailed: false };

  static getDerivedStateFromError() {
    return { hasFailed: true };
  }

  componentDidCatch(error) {
    this.props.onError(error);
  }

  render() {
    return this.state.hasFailed ? (
      <FailureScreen onRetry={() => this.setState({ hasFailed: false })} />
    ) : (
      this.props.children
    );
  }
}

const styles = StyleSheet.create({
  screen: { backgroundColor: palette.page },
});
