import type { ThemeId } from "@/domain/schemas";

export type ColorToken =
  | "background"
  | "surface"
  | "surfaceMuted"
  | "border"
  | "borderStrong"
  | "text"
  | "textMuted"
  | "primary"
  | "onPrimary"
  | "primarySoft"
  | "onHero"
  | "onHeroMuted"
  | "heroAccent"
  | "success"
  | "warning"
  | "danger"
  | "onDanger";

export type Theme = Record<ColorToken, string> & {
  name: string;
  isDark: boolean;
  /** The fill of primary buttons, under `onPrimary`. */
  gradient: [string, string];
  /** The fill of hero cards, under `onHero`, `onHeroMuted` and `heroAccent`. */
  hero: [string, string];
  chart: string[];
};

export const THEMES: Record<ThemeId, Theme> = {
  lagoon: {
    name: "Lagoon",
    isDark: false,
    background: "#F6F8F8",
    surface: "#FFFFFF",
    surfaceMuted: "#EDF2F2",
    border: "#DCE4E4",
    borderStrong: "#80908F",
    text: "#0F1D1C",
    textMuted: "#566766",
    primary: "#00776D",
    onPrimary: "#FFFFFF",
    primarySoft: "#DDF6F2",
    gradient: ["#008378", "#005F63"],
    hero: ["#056F68", "#07343B"],
    onHero: "#FFFFFF",
    onHeroMuted: "#C3EDE7",
    heroAccent: "#4FEBD9",
    success: "#17753A",
    warning: "#8F5600",
    danger: "#C62828",
    onDanger: "#FFFFFF",
    chart: ["#008F83", "#3B5BDB", "#C77700", "#B83280", "#5C940D", "#66788A"],
  },
  cobalt: {
    name: "Cobalt",
    isDark: false,
    background: "#F5F7FC",
    surface: "#FFFFFF",
    surfaceMuted: "#ECEFF8",
    border: "#DADFEE",
    borderStrong: "#828AA6",
    text: "#11172E",
    textMuted: "#59627F",
    primary: "#2745D1",
    onPrimary: "#FFFFFF",
    primarySoft: "#E3E9FF",
    gradient: ["#3D5CEB", "#1D33AE"],
    hero: ["#2A48D0", "#121C5E"],
    onHero: "#FFFFFF",
    onHeroMuted: "#CFD8FF",
    heroAccent: "#8FD3FF",
    success: "#17753A",
    warning: "#8F5600",
    danger: "#C62828",
    onDanger: "#FFFFFF",
    chart: ["#3D5CEB", "#008F83", "#C77700", "#B83280", "#5C940D", "#66788A"],
  },
  ember: {
    name: "Ember",
    isDark: false,
    background: "#FBF7F2",
    surface: "#FFFFFF",
    surfaceMuted: "#F5EDE4",
    border: "#EADDCF",
    borderStrong: "#998775",
    text: "#26180D",
    textMuted: "#6F5E4F",
    primary: "#AE3F0A",
    onPrimary: "#FFFFFF",
    primarySoft: "#FFEADB",
    gradient: ["#C4490C", "#9C2A14"],
    hero: ["#A93D0B", "#571712"],
    onHero: "#FFFFFF",
    onHeroMuted: "#FFDFC8",
    heroAccent: "#FFC65C",
    success: "#17753A",
    warning: "#8F5600",
    danger: "#B71C3C",
    onDanger: "#FFFFFF",
    chart: ["#D2540F", "#008F83", "#3B5BDB", "#B83280", "#5C940D", "#66788A"],
  },
  midnight: {
    name: "Midnight",
    isDark: true,
    background: "#0A1218",
    surface: "#131F27",
    surfaceMuted: "#1C2B35",
    border: "#263844",
    borderStrong: "#617886",
    text: "#EDF5F7",
    textMuted: "#9BB0BB",
    primary: "#45DCCB",
    onPrimary: "#04211E",
    primarySoft: "#103835",
    gradient: ["#55E8D7", "#22B5B8"],
    hero: ["#0D4F4D", "#102636"],
    onHero: "#FFFFFF",
    onHeroMuted: "#A9D6D2",
    heroAccent: "#4FEBD9",
    success: "#62D68A",
    warning: "#F5BC57",
    danger: "#FF8A80",
    onDanger: "#2B0705",
    chart: ["#45DCCB", "#8FA6FF", "#F5BC57", "#F58AC4", "#A5D963", "#9BB0BB"],
  },
  orchid: {
    name: "Orchid",
    isDark: false,
    background: "#FAF6FC",
    surface: "#FFFFFF",
    surfaceMuted: "#F3EBF7",
    border: "#E6DAEC",
    borderStrong: "#93849D",
    text: "#21122A",
    textMuted: "#6A5A75",
    primary: "#8629B5",
    onPrimary: "#FFFFFF",
    primarySoft: "#F4E3FD",
    gradient: ["#A82FB0", "#6A26B8"],
    hero: ["#8327AC", "#35135F"],
    onHero: "#FFFFFF",
    onHeroMuted: "#EDD2FA",
    heroAccent: "#FFA3DA",
    success: "#17753A",
    warning: "#8F5600",
    danger: "#C62828",
    onDanger: "#FFFFFF",
    chart: ["#9A36CC", "#008F83", "#C77700", "#3B5BDB", "#5C940D", "#66788A"],
  },
  asphalt: {
    name: "Asphalt",
    isDark: true,
    background: "#0D0D0E",
    surface: "#1A1A1C",
    surfaceMuted: "#262629",
    border: "#333337",
    borderStrong: "#74747B",
    text: "#F6F4EF",
    textMuted: "#ABA9A3",
    primary: "#FFC933",
    onPrimary: "#211900",
    primarySoft: "#39300F",
    gradient: ["#FFD753", "#F5A623"],
    hero: ["#38352C", "#1C1C1E"],
    onHero: "#FFFFFF",
    onHeroMuted: "#CFCBBE",
    heroAccent: "#FFC933",
    success: "#62D68A",
    warning: "#FFAB66",
    danger: "#FF8A80",
    onDanger: "#2B0705",
    chart: ["#FFC933", "#8FA6FF", "#45DCCB", "#F58AC4", "#A5D963", "#ABA9A3"],
  },
};
