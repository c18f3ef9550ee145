import initSqlJs from "sql.js";
import { createFakeDevice, type FakeDevice } from "@/dev/fakes";
import { createFakeEnvironment } from "@/dev/fakes/environment";
import { openServices, type Services } from "@/services/services";

export type TestServices = FakeDevice & Services;

/** Opens a fresh, empty installation on the fakes. Runs in plain Node. */
export async function createTestServices(): Promise<TestServices> {
  return openServices(createFakeDevice(await initSqlJs(), createFakeEnvironment()));
}
