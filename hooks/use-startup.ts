import { useEffect, useState } from "react";
import { useDeviceServices } from "@/hooks/use-services";
import { openServices, type Services } from "@/services/services";

type StartupState =
  | { status: "opening" }
  | { status: "ready"; services: Services }
  | { status: "failed"; error: unknown };

/** restart unmounts every screen and background task, closes the database and opens the data again. */
export function useStartup(): [state: StartupState, restart: () => void] {
  const device = useDeviceServices();
  const [state, setState] = useState<StartupState>({ status: "opening" });
  const [restartCount, setRestartCount] = useState(0);

  useEffect(() => {
    const startup = openServices(device).then<StartupState, StartupState>(
      (services) => ({ status: "ready", services }),
      (error: unknown) => ({ status: "failed", error }),
    );
    void startup.then(setState);
    return () => {
      void startup.then((result) => {
        if (result.status === "ready") result.services.connection.close();
      });
    };
  }, [device, restartCount]);

  function restartApp(): void {
    setState({ status: "opening" });
    setRestartCount((previousCount) => previousCount + 1);
  }

  return [state, restartApp];
}
