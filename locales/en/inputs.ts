import currencyNames from "@/locales/en/currency-names";

export default {
  titleRequired: "Enter a title.",
  choose: "Choose",
  new: "New",
  chooseDate: "Choose a date",
  clear: "Clear {{label}}",
  currency: "Currency",
  currencyNames,
  searchCurrencies: "Search currencies",
  invalidForm: "Check the marked fields.",
  selectedCount: "{{count}} selected",
  remove: "Remove {{label}}",
  photos: {
    title: "Photos",
    choose: "Choose photos",
    addNew: "New photo",
  },
  amountErrors: {
    notANumber: "This isn’t a number. Enter an amount such as {{example}}.",
    misplacedSeparator: "A point, comma or space is out of place. Write it like {{example}}.",
    ambiguousSeparator:
      "{{currency}} doesn’t have three decimal places. For thousands, write it like {{example}}.",
    tooManyDecimals: "Too many decimal places for {{currency}}. Write it like {{example}}.",
    tooLarge: "This amount is too large.",
    currencyMismatch:
      "This field is in {{currency}}. Change its currency, or remove the one you typed.",
  },
};
