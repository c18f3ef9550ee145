import { useFocusEffect } from "expo-router";
import { useCallback, useState } from "react";
import { useServices } from "@/hooks/use-services";
import type { Services } from "@/services/services";

/**
 * Returns readValue(services), read when the screen gains focus and when a setting changes while it
 * has focus. It is for values that come from files. readValue must be a module-level function.
 */
export function useValueOnFocus<Value>(
  readValue: (services: Services) => Value,
  initialValue: Value,
): Value {
  const services = useServices();
  const [value, setValue] = useState(initialValue);
  useFocusEffect(
    useCallback(() => {
      const refreshValue = (): void => setValue(readValue(services));
      refreshValue();
      return services.settings.subscribe(refreshValue);
    }, [readValue, services]),
  );
  return value;
}
