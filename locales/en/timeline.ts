export default {
  title: "Timeline",
  add: "Add event",
  count_one: "{{count}} event",
  count_other: "{{count}} events",
  categories: {
    renovation: "Renovation",
    repair: "Repair",
    damage: "Damage",
    handover: "Handover",
    inspection: "Inspection",
    other: "Other",
  },
  filters: {
    allBuildings: "All buildings",
    allCategories: "All categories",
    show: "Filter by category",
    hide: "Remove category filter",
  },
  empty: {
    title: "No events yet",
    message: "Record renovations, repairs and damage with their costs, invoices and photos.",
  },
  noBuildings: {
    message: "Add a building first. Its renovations and repairs will appear here.",
  },
  noMatches: {
    title: "No matching events",
    message: "Nothing has been recorded in this category.",
    action: "Show all categories",
  },
  form: {
    newHeading: "New event",
    editHeading: "Edit event",
    title: "Title",
    building: "Building",
    buildingRequired: "Choose a building.",
    category: "Category",
    date: "Date",
    cost: "Cost (optional)",
    description: "Description (optional)",
  },
  detail: {
    cost: "Cost",
    addInvoice: "Add cost and invoice",
    addLinks: "Link photos or documents",
  },
  delete: {
    title: "Delete “{{title}}”?",
    message: "Its documents and photos stay with the building.",
  },
};
