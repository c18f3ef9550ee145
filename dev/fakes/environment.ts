import { createStore, type StoreApi } from "zustand/vanilla";
import { createFakeFileStore, type FakeFileStore } from "@/dev/fakes/file-store";

export const NETWORK_CONDITIONS = [
  "online",
  "offline",
  "slow",
  "serverError",
  "captivePortal",
] as const;

/** The state of the simulated phone, which tests and the dev menu switch. */
export interface SimulationState {
  hasLidar: boolean;
  isScanIncomplete: boolean;
  isCameraAllowed: boolean;
  areNotificationsAllowed: boolean;
  isStorageFull: boolean;
  network: (typeof NETWORK_CONDITIONS)[number];
}

export type Simulation = StoreApi<SimulationState>;

export interface FakeEnvironment {
  fileStore: FakeFileStore;
  simulation: Simulation;
}

export function createSimulation(): Simulation {
  return createStore<SimulationState>(() => ({
    hasLidar: true,
    isScanIncomplete: false,
    isCameraAllowed: true,
    areNotificationsAllowed: true,
    isStorageFull: false,
    network: "online",
  }));
}

export function createFakeEnvironment(): FakeEnvironment {
  const simulation = createSimulation();
  return { simulation, fileStore: createFakeFileStore(simulation) };
}
