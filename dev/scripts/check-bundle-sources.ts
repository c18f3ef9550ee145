// Fails if a production source map, given as an argument, lists a development module.
import { readFileSync } from "node:fs";

const DEVELOPMENT_MODULE_PATTERN =
  /^\/?(dev|e2e|__tests__)\/|node_modules\/(sql\.js|canvaskit-wasm)\//;

for (const sourceMapPath of process.argv.slice(2)) {
  const { sources } = JSON.parse(readFileSync(sourceMapPath, "utf8")) as { sources: string[] };
  const modulePaths = sources.map((source) => source.replace(process.cwd(), ""));
  if (!modulePaths.some((modulePath) => /^\/?app\/_layout\.tsx$/.test(modulePath))) {
    throw new Error(`sourceMapPath=${sourceMapPath} does not list modules by their project path.`);
  }
  const developmentPaths = modulePaths.filter((modulePath) =>
    DEVELOPMENT_MODULE_PATTERN.test(modulePath),
  );
  if (developmentPaths.length > 0) {
    throw new Error(`sourceMapPath=${sourceMapPath} includes ${developmentPaths.join(", ")}.`);
  }
  console.log(`${sourceMapPath}: ${sources.length} modules, none from dev/.`);
}
