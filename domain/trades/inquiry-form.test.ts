import { i18n } from "@/config/i18n";
import { getToday } from "@/domain/dates";
import { normalizeInquiryInput } from "@/domain/trades/inquiry-form";
import { createInquirySchema } from "@/domain/trades/inquiry-schema";
import openApiDocument from "@/server/openapi.json";

const SERVER_FIELDS = openApiDocument.components.schemas.InquiryRequest.properties;
const VALID_INPUT = {
  tradeCategory: "plumbing",
  buildingId: "building",
  floorId: null,
  siteAddress: "Seeweg 4",
  postalCode: "82319",
  description: "A pipe has burst in the cellar.",
  urgency: "urgent",
  preferredDates: [],
  companyId: null,
  companyName: null,
  contactName: "Marlene Vogt",
  contactPhone: "089 99998 200",
};

function listMessages(changes, companyRules) {
  const schema = createInquirySchema(i18n.getFixedT("en"), {
    isCompanyRequired: false,
    isCompanyListed: () => true,
    ...companyRules,
  });
  const result = schema.safeParse({ ...VALID_INPUT, ...changes });
  return result.error?.issues.map(({ message }) => message) ?? [];
}

test.each([
  ["description", "x".repeat(20)],
  ["description", "🚰".repeat(2000)],
  ["contactName", "x".repeat(80)],
  ["contactPhone", "123456"],
  ["contactPhone", "1".repeat(20)],
  ["contactPhone", "+49 (0)89 / 123-456"],
  ["postalCode", "SW1A 1AA"],
  ["preferredDates", [getToday()]],
])("valid %s, case %#", (field, value) => {
  expect(listMessages({ [field]: value })).toEqual([]);
});

test.each([
  ["description", "Add 10 more characters", "  Fuse trips  "],
  ["description", "Add 10 more characters", "🚰".repeat(10)],
  ["description", "Add 1 more character", `${"x".repeat(19)}\u0085`],
  ["description", "Shorten the text by 1 character.", "x".repeat(2001)],
  ["contactName", "Enter a name", " "],
  ["contactName", "at most 80", "x".repeat(81)],
  ["contactPhone", "6 to 20 digits", "12-345"],
  ["contactPhone", "6 to 20 digits", "1".repeat(21)],
  ["contactPhone", "no letters", "089 123456 Büro"],
  ["postalCode", "full postal code", "82"],
  ["postalCode", "full postal code", "???"],
  ["preferredDates", "has passed", ["2020-01-01"]],
  ["tradeCategory", "Choose a trade", null],
])("invalid %s gives '%s'", (field, expectedMessage, value) => {
  expect(listMessages({ [field]: value })).toEqual([expect.stringContaining(expectedMessage)]);
});

test("after a decline, a company must be chosen", () => {
  expect(listMessages({}, { isCompanyRequired: true })).toEqual(["Choose a company."]);
});

test("a company that has left the directory must be replaced", () => {
  expect(listMessages({ companyId: "company" }, { isCompanyListed: () => false })).toEqual([
    expect.stringContaining("no longer takes"),
  ]);
});

test.each(["description", "siteAddress", "postalCode", "contactName"])(
  "the form and the server accept the same lengths of %s",
  (fieldName) => {
    const { minLength, maxLength } = SERVER_FIELDS[fieldName];
    const isAccepted = (length) => listMessages({ [fieldName]: "1".repeat(length) }).length === 0;

    expect([minLength - 1, minLength, maxLength, maxLength + 1].map(isAccepted)).toEqual([
      false,
      true,
      true,
      false,
    ]);
  },
);

test("pasted text loses the characters that the server rejects", () => {
  const { description } = normalizeInquiryInput({
    ...VALID_INPUT,
    description: "The\0 tap 🚰\ndrips\ud83d.",
  });

  expect(description).toBe("The tap 🚰\ndrips.");
});

test("a pasted phone number loses its direction marks", () => {
  const { contactPhone } = normalizeInquiryInput({
    ...VALID_INPUT,
    contactPhone: "\u202a+49 89 123456\u202c ",
  });

  expect(contactPhone).toBe("+49 89 123456");
});

test("preferred dates are sorted and distinct", () => {
  const { preferredDates } = normalizeInquiryInput({
    ...VALID_INPUT,
    preferredDates: ["2099-02-01", "2099-01-01", "2099-02-01"],
  });

  expect(preferredDates).toEqual(["2099-01-01", "2099-02-01"]);
});
