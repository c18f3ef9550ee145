/** Joins the labels that are present: "House · Seeweg 4". */
export function joinLabels(...labels: (string | false | null | undefined)[]): string {
  return labels.filter(Boolean).join(" · ");
}
