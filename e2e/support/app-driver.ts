import { readFile } from "node:fs/promises";
import type { Page } from "@playwright/test";
import type { TFunction } from "i18next";
import type { SimulationState } from "@/dev/fakes/environment";

type Role = Parameters<Page["getByRole"]>[0];

/** The first load waits for Metro to build the bundle. */
const STARTUP_TIMEOUT_MS = 200_000;
const RENDER_TIMEOUT_MS = 40_000;

/** Drives the preview as a user would, plus the dev menu's switches. */
export function createAppDriver(page: Page) {
  async function waitForFirstScreen() {
    try {
      await page.getByRole("heading").first().waitFor({ timeout: RENDER_TIMEOUT_MS });
    } catch (cause) {
      const pageErrors = (await page.pageErrors()).join("; ") || "none; see Metro's output";
      throw new Error(`The app did not start. Page errors: ${pageErrors}`, { cause });
    }
  }
  const getControl = (name: string | RegExp, role: Role = "button") =>
    page.getByRole(role, { name, exact: true });

  return {
    getControl,
    /** Screens lower in the stack stay in the document, so only visible text counts. */
    getText: (text: string | RegExp) =>
      page.getByText(text, { exact: true }).filter({ visible: true }),
    pressControl: (name: string | RegExp, role?: Role) => getControl(name, role).click(),
    enterText: (label: string, text: string) => getControl(label, "textbox").fill(text),
    /** Opens a dropdown or a date input, whose accessible name is "<label>: <value>". */
    openField: (label: string) => page.getByRole("button", { name: `${label}: ` }).click(),
    answerDialog: (label: string) =>
      page.getByRole("alertdialog").getByRole("button", { name: label, exact: true }).click(),

    /** Starts a fresh installation on the Buildings tab. */
    async start() {
      // Without its hot-reload socket, the page ignores files that are saved during the run.
      await page.routeWebSocket(/\/(hot|message)/, () => undefined);
      await page.goto("/", { timeout: STARTUP_TIMEOUT_MS });
      await waitForFirstScreen();
    },
    async reload() {
      await page.evaluate(() => window.raumfolioDev.waitForPersistence());
      await page.reload({ timeout: STARTUP_TIMEOUT_MS });
      await waitForFirstScreen();
    },
    openRoute: (href: string) =>
      page.evaluate((target) => window.raumfolioDev.navigate(target), href),
    loadDemoData: () => page.evaluate(() => window.raumfolioDev.loadDemoData()),
    setSimulation: (state: Partial<SimulationState>) =>
      page.evaluate((changes) => window.raumfolioDev.simulation.setState(changes), state),

    /** In an English step form, presses Next and waits for the step with title. */
    async advanceToStep(title: string) {
      await getControl("Next").click();
      await getControl(title, "heading").waitFor();
    },

    /** Runs action, and selects one file per entry of contentByName in the picker that it opens. */
    async selectFiles(
      action: () => Promise<unknown>,
      contentByName: Record<string, string | Uint8Array>,
    ) {
      const [fileChooser] = await Promise.all([page.waitForEvent("filechooser"), action()]);
      await fileChooser.setFiles(
        Object.entries(contentByName).map(([name, content]) => ({
          name,
          mimeType: "application/octet-stream",
          buffer: Buffer.from(content),
        })),
      );
    },

    /** Runs action, and returns the file that it hands to the share sheet. */
    async receiveSharedFile(action: () => Promise<unknown>) {
      const [download] = await Promise.all([
        page.waitForEvent("download", { timeout: 90_000 }),
        action(),
      ]);
      return {
        fileName: download.suggestedFilename(),
        content: await readFile(await download.path()),
      };
    },
  };
}

export type AppDriver = ReturnType<typeof createAppDriver>;

/** What a sequence of steps that several tests share needs from its test. */
export interface FlowContext {
  app: AppDriver;
  page: Page;
  t: TFunction;
}
