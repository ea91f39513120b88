import type { CSSProperties, ReactElement, ReactNode } from "react";
import { useWindowDimensions } from "react-native";

import { SCENARIO_SCHEMAS } from "./options";

const MIN_WIDTH_FOR_LINKS = 860;

/**
 * On a phone, a covered screen keeps its layout. In a browser it gets `display: none`, which makes
 * FlashList measure every row as 0 px high and render all of them.
 */
const COVERED_SCREEN_CSS = `
  [aria-hidden="true"][style*="display: none"] { display: flex !important; visibility: hidden; }
`;

/** Shows the app in a phone-width column, with links to the scenarios in a wide window. */
export function PreviewFrame({ children }: { children: ReactNode }): ReactElement {
  const { width } = useWindowDimensions();
  return (
    <div style={styles.page}>
      <style>{COVERED_SCREEN_CSS}</style>
      <main style={styles.phone}>{children}</main>
      {width >= MIN_WIDTH_FOR_LINKS && <ScenarioLinks />}
    </div>
  );
}

function ScenarioLinks(): ReactElement {
  return (
    <nav style={styles.links}>
      <h2>Scenarios</h2>
      <a href="/" onClick={() => localStorage.clear()}>
        Fresh install
      </a>
      {Object.entries(SCENARIO_SCHEMAS).map(([name, schema]) => (
        <p key={name} style={styles.linkRow}>
          <b>{name}</b>
          {schema.options.map((value) => (
            <a key={value} href={buildScenarioUrl(name, value)}>
              {value}
            </a>
          ))}
        </p>
      ))}
    </nav>
  );
}

function buildScenarioUrl(name: string, value: string): string {
  return `/?${new URLSearchParams({ data: "sample", [name]: value })}`;
}

const styles: Record<string, CSSProperties> = {
  page: {
    display: "flex",
    flex: 1,
    minWidth: 0,
    justifyContent: "center",
    gap: 32,
    background: "#DFE5E6",
  },
  phone: {
    display: "flex",
    flex: 1,
    minWidth: 0,
    maxWidth: 430,
    overflow: "clip",
    userSelect: "none",
  },
  links: { width: 320, padding: 16, overflow: "auto", font: "14px system-ui" },
  linkRow: { display: "flex", flexWrap: "wrap", gap: 8 },
};
