import { runAfterCommit } from '../database/transaction.js';

export const getMemberRoom = memberId => `member:${memberId}`;
export const getSessionRoom = sessionId => `session:${sessionId}`;

/** Emits `event` to every socket of `memberIds` after the current transaction commits. */
export const emitToMembers = (
  context,
  memberIds,
  event,
  payload = {},
  { exceptSocketId } = {},
) => {
  // Socket.IO treats an empty room list as a broadcast to all sockets.
  if (memberIds.length > 0) {
    runAfterCommit(context, ({ io }) =>
      io
        .to(memberIds.map(getMemberRoom))
        .except(exceptSocketId ?? [])
        .emit(event, payload),
    );
  }
};

/** Closes the sockets in `room` after the current transaction commits. */
export const disconnectRoom = (context, room) => {
  runAfterCommit(context, ({ io }) => io.in(room).disconnectSockets(true));
};
