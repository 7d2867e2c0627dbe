/** Every fix request has these first and last lines, which locate it in a copied conversation. */
export const FIX_REQUEST_OPENING = 'My meal planner app could not import that reply.';
export const FIX_REQUEST_CLOSING = 'Reply with one code block and nothing else.';
