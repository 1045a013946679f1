// A phone reads and decodes pictures on threads of their own, so nothing waits to be seen.
export const useIsSeen = () => [null, true];
