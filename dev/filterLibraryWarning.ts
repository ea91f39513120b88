/**
 * In a browser, react-native-svg passes `transform-origin` where React expects `transformOrigin`.
 * The attribute works, but React's development warning would open the error overlay.
 */
export function filterLibraryWarning(): void {
  const logError = console.error;
  console.error = (...args: unknown[]) => {
    if (!args.includes("transform-origin")) logError(...args);
  };
}
