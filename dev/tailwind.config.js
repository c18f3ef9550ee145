const config = require("../tailwind.config.js");

// Tailwind's browser reset gives empty inputs gray.400, which fails the contrast check.
const { colors } = config.theme.extend;
colors.gray = { 400: "rgb(var(--color-muted))" };

module.exports = config;
