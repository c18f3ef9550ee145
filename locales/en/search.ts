export default {
  title: "Search",
  placeholder: "Boiler invoice, kitchen…",
  resultCount_one: "{{count}} result",
  resultCount_other: "{{count}} results",
  showMore_one: "Show {{count}} more",
  showMore_other: "Show {{count}} more",
  kinds: {
    building: "Buildings",
    room: "Rooms",
    document: "Documents",
    event: "Events",
    task: "Upkeep tasks",
    note: "Notes",
    photo: "Photos",
  },
  start: {
    title: "Find anything",
    message: "Search buildings, rooms, documents, events, tasks, notes and photo captions.",
  },
  noMatches: { title: "Nothing found", message: "Check the spelling, or try fewer words." },
};
