export const PORTRAIT_PHOTO_URI = "photos/portrait.jpeg";

const SIDE_PX = 512;

/** Pairs of a fill colour and an SVG path in a 100 × 100 square, from back to front. */
const SHAPES = [
  ["#F6C98B", "M0 0H100V100H0z"],
  ["#FDE5B8", "M74 8a24 24 0 1 0 48 0a24 24 0 1 0-48 0"],
  ["#8DBF9A", "M0 66C20 58 40 64 60 68S90 68 100 64V100H0z"],
  ["#3B2421", "M24 78L28 44C28 14 72 14 72 44L76 78z"],
  ["#E2583E", "M12 100C12 84 26 77 50 77S88 84 88 100z"],
  ["#C9875E", "M44 66H56V80C56 86 44 86 44 80z"],
  ["#E0A077", "M34 44C42 42 49 38 52 31C56 37 61 42 66 44C69 80 31 80 34 44z"],
  ["#3B2421", "M41 50a2 2 0 1 0 4 0a2 2 0 1 0-4 0M55 50a2 2 0 1 0 4 0a2 2 0 1 0-4 0"],
  ["#FFFFFF", "M44 58H56C54 63 46 63 44 58z"],
];

/** Draws the sample driver's photo and returns it as a data URI. */
export function drawPortrait(): string {
  const canvas = Object.assign(document.createElement("canvas"), {
    width: SIDE_PX,
    height: SIDE_PX,
  });
  const context = canvas.getContext("2d");
  if (!context) throw new Error("Canvas context unavailable: contextId=2d");
  context.scale(SIDE_PX / 100, SIDE_PX / 100);
  for (const [color, path] of SHAPES) {
    context.fillStyle = color;
    context.fill(new Path2D(path));
  }
  return canvas.toDataURL("image/jpeg");
}
