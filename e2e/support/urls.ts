export const APP_URL = "http://localhost:8081";
export const SERVER_URL = "http://127.0.0.1:8000";
