/** An installed app holds all of itself, and its store updates it. */
export const useUpdate = () => null;
