/** A layout direction that applies at once, without the reload that a phone needs. */
export function createFakeLayoutDirection() {
  let currentDirection = 'ltr';
  return {
    getLayoutDirection: () => currentDirection,
    setLayoutDirection(direction) {
      currentDirection = direction;
    },
  };
}
