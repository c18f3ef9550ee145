import { addDatabaseChangeListener, openDatabaseSync } from "expo-sqlite";
import { createNativeDatabaseDriver } from "@/services/device/native/database-driver";

jest.mock("expo-sqlite", () => ({
  openDatabaseSync: jest.fn(() => ({})),
  addDatabaseChangeListener: jest.fn(() => ({ remove: jest.fn() })),
}));
jest.useFakeTimers();

const openConnection = () =>
  createNativeDatabaseDriver().open("file:///documents/data", "app.sqlite");
const emitRowChange = () =>
  addDatabaseChangeListener.mock.lastCall[0]({ tableName: "rooms", rowId: 1 });

test("the database opens in the given directory with change events", () => {
  openConnection();

  expect(openDatabaseSync).toHaveBeenCalledWith(
    "app.sqlite",
    { enableChangeListener: true },
    "file:///documents/data",
  );
});

test("a burst of row changes notifies once", () => {
  const listener = jest.fn();
  openConnection().subscribe(listener);

  emitRowChange();
  emitRowChange();
  jest.runAllTimers();

  expect(listener).toHaveBeenCalledTimes(1);
});

test("unsubscribing drops a pending notification", () => {
  const listener = jest.fn();
  const unsubscribe = openConnection().subscribe(listener);

  emitRowChange();
  unsubscribe();
  jest.runAllTimers();

  expect(listener).not.toHaveBeenCalled();
});
