import { createLetterPdf } from "@/dev/demo/letter-pdf";

export const INVOICE_PDF = createLetterPdf({
  sender: "Huber Heizungsbau GmbH",
  subject: "Invoice",
  lines: [],
});
