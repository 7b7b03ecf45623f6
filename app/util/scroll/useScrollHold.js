/** On a phone, a gesture that has begun stops the scroll view by itself. */
export function useScrollHold() {}
