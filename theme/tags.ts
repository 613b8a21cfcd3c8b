/** The colours a note can be tagged with. They read on a card by day and by night. */
export const TAG_COLORS = {
  yellow: '#E3A712',
  red: '#DC4B3E',
  green: '#2F9E63',
  blue: '#3F6FE0',
  purple: '#9558D6',
  grey: '#8A8479',
} as const;
