import { useStore } from "zustand";
import type { Settings } from "@/domain/settings";
import { useServices } from "@/hooks/use-services";

export function useSettings(): Settings {
  return useStore(useServices().settings);
}
