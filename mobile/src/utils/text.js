const NO_BREAK_SPACE = '\u00A0';

export const preventLineBreaks = text => text.replaceAll(' ', NO_BREAK_SPACE);

/** "8 Jan · 15 sets". Skips falsy `details`; a line can break only after a separator. */
export const joinDetails = details =>
  details.filter(Boolean).map(preventLineBreaks).join(`${NO_BREAK_SPACE}· `);

export const getFirstName = name => name.split(' ')[0];
