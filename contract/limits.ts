export const MAX_ITEMS = 2_000_000;
export const MAX_PAGES = 20_000;
export const MAX_PAGE_ITEMS = 1000;
export const MAX_PAGE_CHARACTERS = 4_000_000;
export const MAX_CODE_LENGTH = 128;
export const MAX_DESCRIPTION_LENGTH = 1000;
/** For an item's altCodes, and for its packs. */
export const MAX_OTHER_CODES = 200;
