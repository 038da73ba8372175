/** Ends a subscription or a timer. */
export type Cancel = () => void;
