import { useEffect, useState } from 'react';

import { useServices } from './useServices';

import { type AssistantError, toAssistantError } from '~/services/assistant/assistantError';
import { checkAssistant } from '~/services/assistantService';

type Availability = {
  isChecking: boolean;
  /** Why the last finished check failed; it stays during the next check. */
  error: AssistantError | null;
};

/** Checks the switch, the connection and the server on mount, and again on `checkAgain`. */
export function useAssistantAvailability(): Availability & { checkAgain(): void } {
  const services = useServices();
  const [availability, setAvailability] = useState<Availability>({ isChecking: true, error: null });
  const { isChecking } = availability;

  useEffect(() => {
    if (!isChecking) return;
    const controller = new AbortController();
    void checkAssistant(services, controller.signal)
      .then(() => null, toAssistantError)
      .then((error) => {
        if (!controller.signal.aborted) setAvailability({ isChecking: false, error });
      });
    return () => controller.abort();
  }, [services, isChecking]);

  return {
    ...availability,
    checkAgain: () => setAvailability({ ...availability, isChecking: true }),
  };
}
