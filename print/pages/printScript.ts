import { Markup } from "./markup";

export const PRINT_SCRIPT = new Markup(
  '<script>document.querySelector("button").onclick = () => window.print();</script>',
);

/** The digest of the script's content, by which the content security policy allows it. */
export const PRINT_SCRIPT_HASH = "sha256-4N6c6SRgJUXEcNymkPWCtsecLvMFYhsDH9xGUZCI8qw=";
