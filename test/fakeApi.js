export const GUEST_USER = {
  id: 'user-1',
  displayName: '',
  language: 'en',
  defaultBoardId: 'classic',
  isGuest: true,
  email: null,
  providers: [],
  mergedUserIds: [],
};

const EMAIL_USER = { ...GUEST_USER, isGuest: false, email: 'ann@example.com' };

function createReply({ intention, text, move, pendingIntent }) {
  if (move) {
    return { intent: 'roll', text: `Narration of move ${move.seq}.` };
  }
  const intentsByCommand = {
    roll: 'roll',
    pause: 'pause',
    finish: 'finish',
    yes: pendingIntent && 'confirm',
  };
  return {
    intent: intention ? (intentsByCommand[text.toLowerCase()] ?? 'reflect') : 'set_intention',
    text: `Reply to: ${text}`,
  };
}

/** An API of Jest mocks that accepts every upload. Merging is tested against the real server. */
export function createFakeApi() {
  const unlocks = [];
  const resolveTo = (value) => jest.fn(async () => value);
  let user = GUEST_USER;

  async function signInUser() {
    user = EMAIL_USER;
    return { token: user.id, user };
  }

  return {
    suspendRequests: jest.fn(),
    resumeRequests: jest.fn(),
    setTokenRejectedListener: jest.fn(),

    createGuest: resolveTo({ token: GUEST_USER.id, user: GUEST_USER }),
    requestEmailCode: resolveTo(),
    verifyEmailCode: jest.fn(signInUser),
    listProviders: resolveTo({ providers: ['apple'] }),
    verifyProviderToken: jest.fn(signInUser),
    revokeToken: resolveTo(),
    getProfile: jest.fn(async () => user),
    updateProfile: jest.fn(async (changes) => {
      user = { ...user, ...changes };
      return user;
    }),
    deleteAccount: resolveTo(),

    putJourney: resolveTo(),
    getJourney: resolveTo(),
    listJourneyChanges: resolveTo(createFeedPage([])),
    deleteJourney: resolveTo(),
    saveReflection: resolveTo(),
    deleteReflection: resolveTo(),
    putDailyRecord: resolveTo(),
    listDailyRecords: resolveTo({ records: [] }),

    createReading: jest.fn(async ({ squareNumber }) => ({
      text: `Personal reading for square ${squareNumber}.`,
      requiresSupportMessage: false,
    })),
    createReply: jest.fn(async (request) => createReply(request)),

    getCurrentSession: resolveTo({ session: null }),
    listUnlocks: jest.fn(async () => ({ unlocks })),
    verifyReceipt: jest.fn(async ({ productId }) => {
      unlocks.push({ boardId: productId.split('.').at(-1) });
      return { unlocks };
    }),
  };
}

export function createFeedPage(journeys) {
  return { journeys, deletedJourneyIds: [], cursor: 'cursor', hasMore: false };
}
