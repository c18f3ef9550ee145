import { readdirSync } from "node:fs";
import path from "node:path";
import type { FlowContext } from "@/e2e/support/app-driver";

interface ScenarioContext extends FlowContext {
  /** Marks the current screen as a state to photograph and to check for accessibility. */
  captureState: (stateName: string) => Promise<void>;
}

/** Walks from a fresh installation through some screens and states, in either language. */
export type Scenario = (context: ScenarioContext) => Promise<void>;

/** Panels and canvases animate outside CSS, where Playwright cannot wait for them. */
export const ANIMATION_DURATION_MS = 700;

/** Returns every scenario that a file in e2e/screens/ exports, as "<file>/<export>". */
export function listScenarios(): [name: string, scenario: Scenario][] {
  const directory = path.join(__dirname, "../screens");
  return readdirSync(directory).flatMap((fileName) =>
    // eslint-disable-next-line @typescript-eslint/no-require-imports -- Tests are declared synchronously.
    Object.entries<Scenario>(require(path.join(directory, fileName))).map(
      ([exportName, scenario]): [string, Scenario] => [
        `${path.parse(fileName).name}/${exportName}`,
        scenario,
      ],
    ),
  );
}
