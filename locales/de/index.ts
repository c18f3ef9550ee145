import arrange from "@/locales/de/arrange";
import backup from "@/locales/de/backup";
import buildings from "@/locales/de/buildings";
import capture from "@/locales/de/capture";
import common from "@/locales/de/common";
import documents from "@/locales/de/documents";
import editor from "@/locales/de/editor";
import exportTexts from "@/locales/de/export";
import floors from "@/locales/de/floors";
import handover from "@/locales/de/handover";
import inputs from "@/locales/de/inputs";
import inquiries from "@/locales/de/inquiries";
import listing from "@/locales/de/listing";
import notes from "@/locales/de/notes";
import photos from "@/locales/de/photos";
import report from "@/locales/de/report";
import rooms from "@/locales/de/rooms";
import scan from "@/locales/de/scan";
import search from "@/locales/de/search";
import settings from "@/locales/de/settings";
import timeline from "@/locales/de/timeline";
import trades from "@/locales/de/trades";
import upkeep from "@/locales/de/upkeep";
import viewer from "@/locales/de/viewer";

export const de = {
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
