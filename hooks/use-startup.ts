import { useEffect, useState } from "react";
import { useDeviceServices } from "@/hooks/use-services";
import { openServices, type Services } from "@/services/services";

type StartupState =
  | { status: "opening" }
  | { status: "ready"; services: Services }
  | { status: "failed"; error: unknown };

export function useStartup(): [state: StartupState, restart: () => void] {
  const device = useDeviceServices();
  const [state, setState] = useState<StartupState>({ status: "opening" });

  useEffect(() => {
    if (state.status !== "opening") return;
    openServices(device).then(
      (services) => setState({ status: "ready", services }),
      (error: unknown) => setState({ status: "failed", error }),
    );
  }, [device, state.status]);

  return [state, () => setState({ status: "opening" })];
}
