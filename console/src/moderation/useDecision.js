import { PROFILE_CHANGED, STALE_DECISION } from '@amikina/rules/moderation';
import { NOT_FOUND } from '@amikina/rules/refusals';
import { useMutation, useQueryClient } from '@tanstack/react-query';
import { createContext, useContext } from 'react';
import { client } from '../common/client.js';

const OUTDATED_CODES = [STALE_DECISION, PROFILE_CHANGED, NOT_FOUND].map(
  ({ code }) => code,
);

/** Holds `showOutcome({ text, isError })`. */
export const OutcomeContext = createContext(null);

/**
 * A mutation that posts a decision and reloads the lists. The reload can remove
 * an outdated row, so that refusal is shown for the page; others reject.
 */
export function useDecision(path, successText) {
  const queryClient = useQueryClient();
  const showOutcome = useContext(OutcomeContext);

  return useMutation({
    async mutationFn(body) {
      try {
        await client.post(`/moderation${path}`, body);
        return { text: successText, isError: false };
      } catch (error) {
        if (!OUTDATED_CODES.includes(error.code)) {
          throw error;
        }
        return { text: error.message, isError: true };
      } finally {
        await queryClient.invalidateQueries();
      }
    },
    onSuccess: outcome => showOutcome(outcome),
  });
}
