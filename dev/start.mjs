// Starts the server, Metro for a phone, and the browser preview. Ctrl-C stops all three.
import { spawn, spawnSync } from "node:child_process";
import { createRequire } from "node:module";
import { networkInterfaces } from "node:os";
import { resolve } from "node:path";

const SERVER_PORT = 8000;
const METRO_PORT = 8081;
const PREVIEW_PORT = 8082;

const PYTHON = resolve("apps/server/.venv/bin/python");
const EXPO = createRequire(import.meta.url).resolve("expo/bin/cli");

const childProcesses = [];

function startProcess(command, args, { cwd, env, stdio = ["ignore", "inherit", "inherit"] }) {
  const child = spawn(command, args, { cwd, stdio, env: { ...process.env, ...env } });
  child.on("exit", (exitCode) => {
    process.exitCode ??= exitCode ?? 0;
    stopProcesses();
  });
  childProcesses.push(child);
}

function stopProcesses() {
  childProcesses.forEach((child) => child.kill());
}

function findLanAddress() {
  const addresses = Object.values(networkInterfaces()).flat();
  return (
    addresses.find(({ family, internal }) => family === "IPv4" && !internal)?.address ?? "127.0.0.1"
  );
}

if (spawnSync(PYTHON, ["-c", "import flask"]).status !== 0) {
  console.error("The server's packages are missing. Run: poetry -C apps/server install");
  process.exit(1);
}

const preparation = spawnSync(PYTHON, ["-m", "dev.prepare_database"], {
  cwd: "apps/server",
  stdio: "inherit",
});
if (preparation.status !== 0) {
  process.exit(1);
}

const lanAddress = findLanAddress();
const apiUrl = process.env.EXPO_PUBLIC_API_URL ?? `http://${lanAddress}:${SERVER_PORT}`;

console.log(`
Browser preview  http://localhost:${PREVIEW_PORT}
Phone (Expo Go)  exp://${lanAddress}:${METRO_PORT}
Server           ${apiUrl}
`);

process.on("SIGINT", stopProcesses);
process.on("SIGTERM", stopProcesses);

const serverOptions = [`--bind=0.0.0.0:${SERVER_PORT}`, "--reload", "--graceful-timeout=1"];
startProcess(PYTHON, ["-m", "gunicorn", ...serverOptions, "dev.wsgi:app"], { cwd: "apps/server" });
startProcess(process.execPath, [EXPO, "start", "--web", `--port=${PREVIEW_PORT}`], {
  cwd: "dev/preview",
  env: { EXPO_OFFLINE: "1", BROWSER: "none" },
  stdio: ["ignore", "ignore", "inherit"],
});
// Metro prints its QR code only when it has the terminal.
startProcess(process.execPath, [EXPO, "start", `--port=${METRO_PORT}`], {
  cwd: "apps/mobile",
  env: { EXPO_OFFLINE: "1", EXPO_PUBLIC_API_URL: apiUrl },
  stdio: "inherit",
});
