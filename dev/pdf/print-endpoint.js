module.exports = { PRINT_ENDPOINT_PATH: "/dev/print-pdf" };
