/** A closed page cannot ring, so there is nothing to top up. */
export function defineTopUpTask() {}
