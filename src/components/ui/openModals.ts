let openModalCount = 0;

/** Returns a function that unregisters the modal. */
export function registerOpenModal(): () => void {
  openModalCount += 1;
  return () => {
    openModalCount -= 1;
  };
}

export function hasOpenModal(): boolean {
  return openModalCount > 0;
}
