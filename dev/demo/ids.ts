/** Fixed ids of the demo portfolio, so that tests can open its routes. */
export const DEMO_IDS = {
  lakeHouse: "00000000-0000-4000-8000-000000000100",
  lakeHouseBasement: "00000000-0000-4000-8000-000000000110",
  lakeHouseGround: "00000000-0000-4000-8000-000000000120",
  lakeHouseUpper: "00000000-0000-4000-8000-000000000130",
  cityFlat: "00000000-0000-4000-8000-000000000200",
  cityFlatFloor: "00000000-0000-4000-8000-000000000210",
};
