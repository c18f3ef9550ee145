import { test as baseTest } from "@playwright/test";
import type { TFunction } from "i18next";
import { i18n } from "@/config/i18n";
import { createAppDriver, type AppDriver } from "@/e2e/support/app-driver";

export { expect } from "@playwright/test";

export const test = baseTest.extend<{ app: AppDriver; t: TFunction }>({
  app: async ({ page }, provide) => {
    const app = createAppDriver(page);
    await app.start();
    await provide(app);
  },
  t: ({ locale }, provide) => provide(i18n.getFixedT(locale ?? "en")),
});
