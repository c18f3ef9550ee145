import arrange from "@/locales/en/arrange";
import backup from "@/locales/en/backup";
import buildings from "@/locales/en/buildings";
import capture from "@/locales/en/capture";
import common from "@/locales/en/common";
import documents from "@/locales/en/documents";
import editor from "@/locales/en/editor";
import exportTexts from "@/locales/en/export";
import floors from "@/locales/en/floors";
import handover from "@/locales/en/handover";
import inputs from "@/locales/en/inputs";
import inquiries from "@/locales/en/inquiries";
import listing from "@/locales/en/listing";
import notes from "@/locales/en/notes";
import photos from "@/locales/en/photos";
import report from "@/locales/en/report";
import rooms from "@/locales/en/rooms";
import scan from "@/locales/en/scan";
import search from "@/locales/en/search";
import settings from "@/locales/en/settings";
import timeline from "@/locales/en/timeline";
import trades from "@/locales/en/trades";
import upkeep from "@/locales/en/upkeep";
import viewer from "@/locales/en/viewer";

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
