/** Phones have the whole icon font built in. */
export const iconFont = {}
