// The end-to-end tests store the address of their own server under this key.
export const apiUrl = localStorage.getItem("preview.apiUrl") ?? "http://127.0.0.1:8000";
