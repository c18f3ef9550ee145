const fs = require("node:fs");
const path = require("node:path");
const outputDirectory = path.join(__dirname, "public/vendor");
fs.mkdirSync(outputDirectory, { recursive: true });
for (const file of [
  "canvaskit-wasm/bin/full/canvaskit.js",
  "canvaskit-wasm/bin/full/canvaskit.wasm",
  "sql.js/dist/sql-wasm.js",
  "sql.js/dist/sql-wasm.wasm",
])
  fs.copyFileSync(
    path.join(__dirname, "../node_modules", file),
    path.join(outputDirectory, path.basename(file)),
  );
