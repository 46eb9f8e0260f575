const MODE_ROUTES = { conversation: 'Conversation', multiplayer: 'Multiplayer' };

/** Returns the name of the route on which a journey of `mode` is resumed. */
export function getPlayRoute(mode) {
  return MODE_ROUTES[mode] ?? 'BoardPlay';
}
