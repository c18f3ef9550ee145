import { useStore } from "zustand";
import type { Settings } from "@/domain/settings";
import { useServices } from "@/hooks/use-services";
import { useToast } from "@/hooks/use-toast";
import { updateSettings } from "@/services/settings/settings";

export function useSettings(): Settings {
  return useStore(useServices().settings);
}

/** Returns a function that stores changed settings and shows a failure. */
export function useUpdateSettings(): (changes: Partial<Settings>) => void {
  const services = useServices();
  const { showError } = useToast();
  return (changes) => void updateSettings(services, changes).catch(showError);
}
