import { AVATAR_COLORS, DAY_COLOR, NIGHT_COLOR } from "./palette";
import { THEMES } from "./themes";

/** The relative luminance of WCAG 2. */
function computeLuminance(hexColor) {
  const [red, green, blue] = [...Buffer.from(hexColor.slice(1), "hex")]
    .map((byte) => byte / 255)
    .map((value) => (value <= 0.04045 ? value / 12.92 : ((value + 0.055) / 1.055) ** 2.4));
  return 0.2126 * red + 0.7152 * green + 0.0722 * blue;
}

function computeMinContrast(foregrounds, backgrounds) {
  const ratios = foregrounds.flatMap((foreground) =>
    backgrounds.map(
      (background) => (computeLuminance(foreground) + 0.05) / (computeLuminance(background) + 0.05),
    ),
  );
  return Math.min(...ratios.map((ratio) => Math.max(ratio, 1 / ratio)));
}

describe.each(Object.values(THEMES))("$name", (theme) => {
  const surfaces = [theme.background, theme.surface, theme.surfaceMuted];

  test.each([
    ["body text", [theme.text, theme.textMuted, theme.primary], [...surfaces, theme.primarySoft]],
    ["status text", [theme.success, theme.warning, theme.danger], surfaces],
    ["text on buttons", [theme.onPrimary], [theme.primary, ...theme.gradient]],
    ["text on the danger colour", [theme.onDanger], [theme.danger]],
    ["text on hero cards", [theme.onHero, theme.onHeroMuted], theme.hero],
    ["text on avatars", [theme.onHero], AVATAR_COLORS],
  ])("%s has a contrast of at least 4.5", (_, foregrounds, backgrounds) => {
    expect(computeMinContrast(foregrounds, backgrounds)).toBeGreaterThanOrEqual(4.5);
  });

  test("the hero accent, used for bars and large figures, has a contrast of at least 3", () => {
    expect(computeMinContrast([theme.heroAccent], theme.hero)).toBeGreaterThanOrEqual(3);
  });

  test("chart colours have a contrast of at least 3", () => {
    expect(
      computeMinContrast([...theme.chart, DAY_COLOR, NIGHT_COLOR], [theme.surface]),
    ).toBeGreaterThanOrEqual(3);
  });
});
