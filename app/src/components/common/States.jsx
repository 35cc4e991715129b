import {
  ActivityIndicator,
  StyleSheet,
  useWindowDimensions,
  View,
} from 'react-native';
import { palette, radii, spacing } from '../../constants/theme';
import { ApiError } from '../../services/ApiError';
import { useAction } from '../../utils/useAction';
import { Button } from './Button';
import { IconDisc } from './IconButtons';
import { Text } from './Text';

// In a shorter window the full-size icon would push the action out of view.
const MIN_SPACIOUS_WINDOW_HEIGHT = 700;

export const LoadingState = ({ style }) => (
  <View style={[styles.state, style]}>
    <ActivityIndicator
      accessible
      accessibilityLabel="Loading"
      size="large"
      color={palette.accent}
    />
  </View>
);

/** `action` holds the props of a button. */
export const EmptyState = ({
  icon,
  title,
  hint,
  action,
  isInline,
  style,
  children,
}) => {
  const { height, fontScale } = useWindowDimensions();
  const isCompact = isInline || height < MIN_SPACIOUS_WINDOW_HEIGHT * fontScale;
  return (
    <View
      style={[
        styles.state,
        isCompact && styles.compact,
        isInline && styles.inline,
        style,
      ]}
    >
      {icon && (
        <IconDisc
          icon={icon}
          tone="blush"
          size={isCompact ? 48 : 88}
          style={!isCompact && styles.icon}
        />
      )}
      <Text
        variant={isInline ? 'body' : 'subheading'}
        weight="bold"
        align="center"
      >
        {title}
      </Text>
      {Boolean(hint) && (
        <Text variant="small" color="inkSoft" align="center">
          {hint}
        </Text>
      )}
      {action && (
        <Button isCompact tone="secondary" style={styles.action} {...action} />
      )}
      {children}
    </View>
  );
};

export const ErrorState = ({ error, onRetry, ...stateProps }) => {
  const retry = useAction(onRetry);
  const isFinal = error?.status === 403 || error?.status === 404;
  return (
    <EmptyState
      icon={error?.isOutage ? 'cloud-offline-outline' : 'alert-circle-outline'}
      title={isFinal ? 'We can’t show this' : 'That didn’t load'}
      hint={error instanceof ApiError ? error.message : undefined}
      action={
        onRetry &&
        !isFinal && {
          label: 'Try again',
          isBusy: retry.isBusy,
          onPress: retry.run,
        }
      }
      {...stateProps}
    />
  );
};

/** Renders `children(data)` once a cached resource has data. */
export const ResourceView = ({ resource, children }) => {
  if (resource.data) {
    return children(resource.data);
  }
  return resource.error ? (
    <ErrorState error={resource.error} onRetry={resource.refresh} />
  ) : (
    <LoadingState />
  );
};

const styles = StyleSheet.create({
  state: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.sm,
    paddingHorizontal: spacing.xxl,
    paddingVertical: spacing.huge,
  },
  compact: { paddingVertical: spacing.sm },
  inline: {
    flexGrow: 0,
    paddingVertical: spacing.xl,
    borderWidth: 1,
    borderStyle: 'dashed',
    borderColor: palette.outline,
    borderRadius: radii.control,
    backgroundColor: palette.well,
  },
  icon: { marginBottom: spacing.sm },
  action: { marginTop: spacing.md, paddingHorizontal: spacing.xxl },
});
