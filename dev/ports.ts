export const DEV_PORTS = { api: 4000, previewApi: 4001, metro: 8081, preview: 8082 };
