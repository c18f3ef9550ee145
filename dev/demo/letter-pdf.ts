interface Letter {
  sender: string;
  subject: string;
  lines: string[];
}

/** Encodes Latin-1 text as a PDF hexadecimal string, which needs no escaping. */
function encodeText(text: string): string {
  return `<${Array.from(text, (character) => character.charCodeAt(0).toString(16).padStart(2, "0")).join("")}>`;
}

function drawText(text: string, fontSize: number, y: number): string {
  return `BT /F1 ${fontSize} Tf 60 ${y} Td ${encodeText(text)} Tj ET`;
}

/** Returns a one-page A4 PDF as ASCII text. It needs no print engine, so the demo data loads at once. */
export function createLetterPdf({ sender, subject, lines }: Letter): string {
  const content = [
    drawText(sender, 14, 770),
    "60 756 475 1 re f",
    drawText(subject, 24, 680),
    ...lines.map((line, index) => drawText(line, 12, 640 - index * 22)),
  ].join("\n");
  const objects = [
    "<< /Type /Catalog /Pages 2 0 R >>",
    "<< /Type /Pages /Kids [3 0 R] /Count 1 >>",
    "<< /Type /Page /Parent 2 0 R /MediaBox [0 0 595 842] /Contents 5 0 R /Resources << /Font << /F1 4 0 R >> >> >>",
    "<< /Type /Font /Subtype /Type1 /BaseFont /Helvetica /Encoding /WinAnsiEncoding >>",
    `<< /Length ${content.length} >>\nstream\n${content}\nendstream`,
  ];

  let body = "%PDF-1.4\n";
  let crossReferences = `xref\n0 ${objects.length + 1}\n0000000000 65535 f \n`;
  for (const [index, object] of objects.entries()) {
    crossReferences += `${String(body.length).padStart(10, "0")} 00000 n \n`;
    body += `${index + 1} 0 obj\n${object}\nendobj\n`;
  }
  return `${body}${crossReferences}trailer\n<< /Size ${objects.length + 1} /Root 1 0 R >>\nstartxref\n${body.length}\n%%EOF\n`;
}
