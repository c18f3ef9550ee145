module.exports = (api) => {
  api.cache(true);
  return {
    presets: [
      // zustand/middleware uses import.meta, a syntax error in the preview unless it is transformed.
      ["babel-preset-expo", { jsxImportSource: "nativewind", unstable_transformImportMeta: true }],
      "nativewind/babel",
    ],
  };
};
