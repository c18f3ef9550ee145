// Plain JavaScript, because metro.config.js loads it without a TypeScript loader.
const { chromium } = require("@playwright/test");

const { findChromiumPath } = require("../chromium-path");

/**
 * Prints self-contained HTML with headless Chromium, without scripts or network access.
 * @param {string} html
 * @returns {Promise<Uint8Array>} the PDF, at the size of the HTML's `@page` rule
 */
async function printHtml(html) {
  const browser = await chromium.launch({ executablePath: findChromiumPath() });
  try {
    const page = await browser.newPage({ javaScriptEnabled: false, offline: true });
    await page.setContent(html, { timeout: 120_000 });
    return await page.pdf({ preferCSSPageSize: true, printBackground: true });
  } finally {
    await browser.close();
  }
}

module.exports = { printHtml };
