export default {
  overline: "Find a specialist",
  categories: {
    electrical: "Electrical",
    plumbing: "Plumbing",
    heating: "Heating",
    roofing: "Roofing",
    painting: "Painting",
    carpentry: "Carpentry",
    flooring: "Flooring",
    glazing: "Glazing",
    other: "Other",
  },
  askCompany: "Starts an inquiry to this company",
  call: "Call {{name}}",
  callFailed: "No call was started. The number is {{phone}}.",
  loading: "Loading companies",
  cached: {
    offline: "Offline. Last updated {{time}}.",
    unreachable: "The directory isn’t answering. Last updated {{time}}.",
  },
  unreachable: {
    title: "Can’t reach trade directory",
    message:
      "You can still write an inquiry. It goes to a suitable company once you are connected.",
  },
  empty: {
    title: "No company for this trade yet",
    message: "You can still write an inquiry and send it to your own tradesperson as a PDF.",
  },
};
