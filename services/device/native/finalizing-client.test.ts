import { sql } from "drizzle-orm";
import { drizzle } from "drizzle-orm/expo-sqlite/driver";
import { createFinalizingClient } from "@/services/device/native/finalizing-client";

function openDatabase() {
  const statement = {
    executeSync: jest.fn(() => ({ changes: 2, lastInsertRowId: 7, getAllSync: () => [{ id: 1 }] })),
    executeForRawResultSync: () => ({ getAllSync: () => [[1]] }),
    finalizeSync: jest.fn(),
  };
  return { statement, database: drizzle(createFinalizingClient({ prepareSync: () => statement })) };
}

test.each([
  ["run", { changes: 2, lastInsertRowId: 7 }],
  ["all", [{ id: 1 }]],
  ["get", { id: 1 }],
  ["values", [[1]]],
])("%s returns its result from a finalized statement", (method, expectedResult) => {
  const { database, statement } = openDatabase();

  expect(database[method](sql`select 1`)).toEqual(expectedResult);
  expect(statement.finalizeSync).toHaveBeenCalledTimes(1);
});

test("parameters reach the statement", () => {
  const { database, statement } = openDatabase();

  database.run(sql`select ${"Kitchen"}`);

  expect(statement.executeSync).toHaveBeenCalledWith(["Kitchen"]);
});

test("a failed statement is finalized", () => {
  const { database, statement } = openDatabase();
  statement.executeSync.mockImplementation(() => {
    throw new Error("database or disk is full");
  });

  expect(() => database.all(sql`select 1`)).toThrow("disk is full");
  expect(statement.finalizeSync).toHaveBeenCalledTimes(1);
});
