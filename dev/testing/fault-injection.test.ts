import { listBuildings } from "@/database/buildings";
import { restartDevice } from "@/dev/testing/fault-injection";
import { createTestBuilding } from "@/dev/testing/test-records";
import { createTestServices } from "@/dev/testing/test-services";
import { openServices } from "@/services/services";

/** Runs begin, insert, commit and select, and is killed before the statement at stepIndex. */
async function countBuildingsAfterKill(stepIndex: number) {
  const services = await openServices(await restartDevice(await createTestServices()));
  services.faultInjector.scheduleFault({ mode: "kill", stepIndex });
  expect(() => {
    services.database.transaction((transaction) => createTestBuilding(transaction));
    listBuildings(services.database);
  }).toThrow();
  return listBuildings((await openServices(await restartDevice(services))).database).length;
}

test("a kill before the commit loses the transaction", async () => {
  expect(await countBuildingsAfterKill(2)).toBe(0);
});

test("a kill directly after the commit keeps the transaction", async () => {
  expect(await countBuildingsAfterKill(3)).toBe(1);
});
