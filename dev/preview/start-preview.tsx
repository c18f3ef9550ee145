import { router, type Href } from "expo-router";
import { registerApp } from "@/components/shell/register-app";
import { createSimulation } from "@/dev/fakes/environment";
import { createDevControls } from "@/dev/menu/dev-controls";
import DevShell from "@/dev/menu/dev-shell";
import { createPreviewFileStore } from "@/dev/preview/file-store";
import { loadCanvasKit, loadSqlJs } from "@/dev/preview/load-wasm";
import { createPreviewServices } from "@/dev/preview/preview-services";

const SIMULATION_KEY = "simulation";

export async function startPreview(): Promise<void> {
  const simulation = createSimulation();
  simulation.setState(JSON.parse(localStorage.getItem(SIMULATION_KEY) ?? "{}"));
  simulation.subscribe((state) => localStorage.setItem(SIMULATION_KEY, JSON.stringify(state)));

  const [sqlJs, fileStore] = await Promise.all([
    loadSqlJs(),
    createPreviewFileStore(simulation),
    loadCanvasKit(),
  ]);
  const device = createPreviewServices(sqlJs, { fileStore, simulation });
  const controls = createDevControls(device, simulation);

  // The end-to-end tests drive the preview through this object.
  Object.assign(window, {
    raumfolioDev: {
      ...controls,
      device,
      navigate: (href: Href) => router.push(href),
      waitForPersistence: fileStore.waitForPersistence,
    },
  });
  registerApp(device, ({ children }) => <DevShell controls={controls}>{children}</DevShell>);
}
