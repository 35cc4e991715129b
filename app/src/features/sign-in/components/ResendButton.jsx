import { useEffect, useState } from 'react';
import { StyleSheet } from 'react-native';
import { Button, Text } from '../../../components/common';
import { useServices } from '../../../store/runtimeContext';
import { useAction } from '../../../utils/useAction';

const SECOND_MS = 1000;

const formatCountdown = seconds =>
  `${Math.floor(seconds / 60)}:${String(seconds % 60).padStart(2, '0')}`;

/** `onResend` resolves to the number of seconds until the next resend is allowed. */
export const ResendButton = ({ initialDelaySeconds, onResend }) => {
  const { clock } = useServices();
  const [nowMs, setNowMs] = useState(() => clock.now().getTime());
  // A deadline, because timers stop while she is in her mail app.
  const [deadlineMs, setDeadlineMs] = useState(
    nowMs + initialDelaySeconds * SECOND_MS,
  );
  const remainingSeconds = Math.ceil((deadlineMs - nowMs) / SECOND_MS);

  useEffect(() => {
    const timer = setInterval(() => setNowMs(clock.now().getTime()), SECOND_MS);
    return () => clearInterval(timer);
  }, [clock]);

  const resend = useAction(async () => {
    const delaySeconds = await onResend();
    const sentAtMs = clock.now().getTime();
    setNowMs(sentAtMs);
    setDeadlineMs(sentAtMs + delaySeconds * SECOND_MS);
  });

  return remainingSeconds > 0 ? (
    <Text
      variant="small"
      color="inkFaint"
      align="center"
      style={styles.countdown}
    >
      {`You can ask for a new code in ${formatCountdown(remainingSeconds)}`}
    </Text>
  ) : (
    <Button
      label="Send a new code"
      tone="text"
      isBusy={resend.isBusy}
      onPress={resend.run}
    />
  );
};

const styles = StyleSheet.create({
  countdown: { paddingVertical: 12 },
});
