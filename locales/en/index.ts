import arrange from "./arrange";
import backup from "./backup";
import buildings from "./buildings";
import capture from "./capture";
import common from "./common";
import documents from "./documents";
import editor from "./editor";
import exportTexts from "./export";
import floors from "./floors";
import handover from "./handover";
import inputs from "./inputs";
import inquiries from "./inquiries";
import listing from "./listing";
import notes from "./notes";
import photos from "./photos";
import report from "./report";
import rooms from "./rooms";
import scan from "./scan";
import search from "./search";
import settings from "./settings";
import timeline from "./timeline";
import trades from "./trades";
import upkeep from "./upkeep";
import viewer from "./viewer";

export const en = {
  arrange,
  backup,
  buildings,
  capture,
  common,
  documents,
  editor,
  export: exportTexts,
  floors,
  handover,
  inputs,
  inquiries,
  listing,
  notes,
  photos,
  report,
  rooms,
  scan,
  search,
  settings,
  timeline,
  trades,
  upkeep,
  viewer,
};
