import { replaceCompanies } from "@/database/companies";
import type { TradeCategory } from "@/domain/trades/companies";
import type { Services } from "@/services/services";
import { isOnline, type RefreshOutcome } from "@/services/trades/connectivity";
import { fetchCompanies } from "@/services/trades/endpoints";

/** Fetches the companies of category into the cache, which a failure leaves unchanged. */
export async function refreshDirectory(
  services: Services,
  category: TradeCategory,
): Promise<RefreshOutcome> {
  if (!(await isOnline(services))) return "offline";
  const result = await fetchCompanies(services.httpClient, category);
  if (result.outcome !== "success") return "unreachable";
  replaceCompanies(services.database, category, result.body);
  return "success";
}
