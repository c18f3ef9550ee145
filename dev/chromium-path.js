const which = require("which");

const COMMAND_NAMES = [
  "chromium",
  "chromium-browser",
  "google-chrome",
  "/Applications/Google Chrome.app/Contents/MacOS/Google Chrome",
];

/** @returns {string} CHROMIUM_PATH, or the first Chromium on PATH. */
function findChromiumPath() {
  const executablePath =
    process.env.CHROMIUM_PATH ??
    COMMAND_NAMES.map((commandName) => which.sync(commandName, { nothrow: true })).find(Boolean);
  if (!executablePath) {
    throw new Error(
      `None of ${COMMAND_NAMES.join(", ")} is on PATH, and CHROMIUM_PATH is not set.`,
    );
  }
  return executablePath;
}

module.exports = { findChromiumPath };
