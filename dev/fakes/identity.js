/** Signs in as `subject`, which the dev server accepts. A null `subject` cancels the dialog. */
export function createFakeIdentity() {
  const identity = {
    subject: 'developer',
    listProviders: async () => ['apple', 'google'],
    requestIdToken: async () =>
      identity.subject && { idToken: `dev:${identity.subject}`, nonce: 'development' },
  };
  return identity;
}
