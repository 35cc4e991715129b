import { Button } from './Button.jsx';

export const ErrorNotice = ({ error, onRetry }) =>
  error ? (
    <div className="error-notice" role="alert">
      {error.message}
      {onRetry && (
        <Button tone="outline" onClick={() => onRetry()}>
          Try again
        </Button>
      )}
    </div>
  ) : null;
