import { Logo } from "@kairan/mobile/src/components/Logo";
import { useAppFonts } from "@kairan/mobile/src/theme/useAppFonts";

import { AccountPicker } from "./AccountPicker";
import "./preview.css";

/** Holds the app at phone size. The iframe gives it a window of that size to measure. */
export function DesktopFrame() {
  useAppFonts();

  return (
    <main className="desktop-frame">
      <iframe title="Kairan" src={location.href} allow="clipboard-write" />
      <aside>
        <h1>
          <Logo size={40} />
          Kairan
        </h1>
        <p>The phone app, running in your browser. Choose a demo account.</p>
        <AccountPicker />
        <p>Confirm the pinned post as Ren, then see it counted as Maya.</p>
      </aside>
    </main>
  );
}
