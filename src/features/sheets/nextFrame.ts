/** Lets the screen draw before more work takes the thread. */
export function nextFrame(): Promise<void> {
  // A timer, since a browser tab in the background gets no animation frames.
  return new Promise((resolve) => setTimeout(resolve, 16));
}
