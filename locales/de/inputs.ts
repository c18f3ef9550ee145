import currencyNames from "@/locales/de/currency-names";
import type en from "@/locales/en/inputs";

export default {
  titleRequired: "Geben Sie einen Titel ein.",
  choose: "Auswählen",
  new: "Neu",
  chooseDate: "Datum wählen",
  clear: "{{label}} leeren",
  currency: "Währung",
  currencyNames,
  searchCurrencies: "Währung suchen",
  invalidForm: "Prüfen Sie die markierten Felder.",
  selectedCount: "{{count}} ausgewählt",
  remove: "{{label}} entfernen",
  photos: {
    title: "Fotos",
    choose: "Fotos auswählen",
    addNew: "Neues Foto",
  },
  amountErrors: {
    notANumber: "Das ist keine Zahl. Geben Sie einen Betrag wie {{example}} ein.",
    misplacedSeparator:
      "Ein Punkt, Komma oder Leerzeichen steht falsch. Schreiben Sie z. B. {{example}}.",
    ambiguousSeparator:
      "{{currency}} hat keine drei Nachkommastellen. Tausender schreiben Sie so: {{example}}.",
    tooManyDecimals: "Zu viele Nachkommastellen für {{currency}}. Schreiben Sie z. B. {{example}}.",
    tooLarge: "Dieser Betrag ist zu groß.",
    currencyMismatch:
      "Dieses Feld ist auf {{currency}} eingestellt. Stellen Sie die Währung um oder geben Sie nur die Zahl ein.",
  },
} satisfies typeof en;
