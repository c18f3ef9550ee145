export default {
  finish: "Finish",
  scanAgain: "Scan again",
  saveCaptured: "Save what was scanned",
  searching: "Looking for walls",
  processing: "Building the room…",
  permissionMessage:
    "Raumfolio measures rooms with the camera. Allow camera access in Settings. The scan stays on this device.",
  lowCoverageMessage:
    "Too many walls are missing to measure this room exactly. If you keep it as an estimate, its area is marked with ≈.",
  mergeFailed: "Your rooms are saved but could not be joined. Check their positions with Arrange.",
  instructions: {
    normal: "Move slowly along the walls",
    moveCloseToWall: "Move closer to the wall",
    moveAwayFromWall: "Move away from the wall",
    slowDown: "Slow down",
    turnOnLight: "Turn on more light",
    lowTexture: "Point at a corner or at furniture",
  },
  counts: {
    wallCount_one: "{{count}} wall",
    wallCount_other: "{{count}} walls",
    doorCount_one: "{{count}} door",
    doorCount_other: "{{count}} doors",
    windowCount_one: "{{count}} window",
    windowCount_other: "{{count}} windows",
    objectCount_one: "{{count}} object",
    objectCount_other: "{{count}} objects",
  },
  panel: {
    open: "Notes",
    toggle: "Notes and photos: {{attachmentCount}}",
    title: "This scan",
    empty: "Notes and photos you add now belong to this room.",
  },
  cancel: {
    title: "Cancel this scan?",
    message: "The room you are scanning will not be saved.",
    attachmentsMessage:
      "The room will not be saved. Do you want to keep its notes and photos on this floor?",
    resume: "Continue scanning",
    discardScan: "Discard scan",
    discardAttachments: "Discard notes and photos",
    keepAttachments: "Keep notes and photos",
  },
  naming: {
    overline: "Room saved",
    title: "Name the room",
    suggestions: "Suggested names",
    scanNext: "Scan next room",
    nextRoomHint:
      "Keep the camera uncovered as you walk to the next room, so that the rooms fit together.",
  },
  errors: {
    deviceNotSupported: {
      title: "This device can’t scan rooms",
      message: "Scanning needs LiDAR and iOS 17 or later. You can draw the room instead.",
    },
    deviceTooHot: {
      title: "The device is too warm",
      message: "The scan was stopped to protect it. Let it cool down for a few minutes.",
    },
    exceedSceneSizeLimit: {
      title: "Too large for one scan",
      message: "Scan one room at a time, and a large room in parts of about 9 × 9 m (30 × 30 ft).",
    },
    invalidARConfiguration: {
      title: "The camera could not start",
      message: "Close other apps that use the camera, then scan again.",
    },
    worldTrackingFailure: {
      title: "The scan lost its position",
      message: "Turn on more light, keep the camera uncovered and move slowly.",
    },
    insufficientInput: {
      title: "$t(capture.incomplete)",
      message: "Walk along every wall until the outline of the room is closed.",
    },
    storageFull: {
      title: "$t(common.errors.storageFull)",
      message: "The scan is not saved yet. Free up some storage, then come back and save it.",
    },
    internalError: {
      title: "The scan stopped unexpectedly",
      message: "Your notes, photos and finished rooms are saved.",
    },
  },
};
