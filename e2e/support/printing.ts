import type { Page } from "@playwright/test";
import { PRINT_ENDPOINT_PATH } from "@/dev/pdf/print-endpoint";

/** Runs action and holds back its print request. The returned function lets the request finish. */
export async function suspendPrinting(page: Page, action: () => Promise<unknown>) {
  let receiveRoute;
  const pendingRoute = new Promise((resolve) => (receiveRoute = resolve));
  await page.route(`**${PRINT_ENDPOINT_PATH}`, (route) => receiveRoute(route));
  await action();
  const route = await pendingRoute;
  return async () => {
    await route.fulfill({ contentType: "application/pdf", body: "%PDF-1.7" });
    await page.unroute(`**${PRINT_ENDPOINT_PATH}`);
  };
}
