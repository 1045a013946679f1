// A phone has no clicks, and its gestures cancel a press by themselves.
export function useStrayClickGuard() {}
