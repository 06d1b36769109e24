import type { Request, Response } from 'express';

/** Calls back exactly once, when the answer has been sent or the caller has hung up. */
export function onceOver({ socket }: Request, response: Response, callback: () => void): void {
  if (socket.destroyed) return callback();
  let isOpen = true;
  const finish = (): void => {
    if (!isOpen) return;
    isOpen = false;
    socket.off('close', finish);
    callback();
  };
  response.once('close', finish);
  // A response that waits behind another on the same connection is never told of a hang-up.
  socket.setMaxListeners(Infinity).once('close', finish);
}
