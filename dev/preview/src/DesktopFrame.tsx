import { AccountPicker } from "./AccountPicker";
import "./preview.css";

/** Holds the app at phone size. The iframe gives it a window of that size to measure. */
export function DesktopFrame() {
  return (
    <main className="desktop-frame">
      <iframe title="Kairan" src={location.href} allow="clipboard-write" />
      <AccountPicker />
    </main>
  );
}
