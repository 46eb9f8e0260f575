import { createSlice, isAnyOf } from '@reduxjs/toolkit';
import { applyMovedEvent } from '../../game/session';
import { signedIn, signedOut } from './accountSlice';

const initialState = {
  // 'connecting' before the first attempt ends, then 'connected' or 'disconnected'.
  connection: 'connecting',
  // The last `session:state`, with later moves applied, while the multiplayer screen is open.
  session: null,
  // The server's clock minus the device's.
  clockOffsetMs: 0,
  // `{ id, code, boardId }` of the live session that the player is a member of.
  membership: null,
};

const multiplayerSlice = createSlice({
  name: 'multiplayer',
  initialState,
  reducers: {
    socketStatusChanged(state, action) {
      state.connection = action.payload;
    },
    membershipReceived(state, action) {
      state.membership = action.payload;
    },
    sessionReceived(state, action) {
      const { session, now } = action.payload;
      const { id, code, boardId, status, serverTime } = session;
      state.session = session;
      state.clockOffsetMs = Date.parse(serverTime) - Date.parse(now);
      state.membership = status === 'ended' ? null : { id, code, boardId };
    },
    moveReceived(state, action) {
      state.session = applyMovedEvent(state.session, action.payload);
    },
    sessionLeft(state) {
      state.session = null;
      state.membership = null;
    },
    socketClosed: ({ membership }) => ({ ...initialState, membership }),
  },
  extraReducers: (builder) => {
    builder.addMatcher(isAnyOf(signedIn, signedOut), () => initialState);
  },
  selectors: {
    selectSession: (multiplayer) => multiplayer.session,
    selectMembership: (multiplayer) => multiplayer.membership,
    selectSocketStatus: (multiplayer) => multiplayer.connection,
    selectClockOffsetMs: (multiplayer) => multiplayer.clockOffsetMs,
  },
});

export const {
  socketStatusChanged,
  membershipReceived,
  sessionReceived,
  moveReceived,
  sessionLeft,
  socketClosed,
} = multiplayerSlice.actions;
export const { selectSession, selectMembership, selectSocketStatus, selectClockOffsetMs } =
  multiplayerSlice.selectors;

export function selectIsSocketUsable(state) {
  return state.sync.isOnline && selectSocketStatus(state) === 'connected';
}

export default multiplayerSlice;
