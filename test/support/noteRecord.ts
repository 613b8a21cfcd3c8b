/** A stored text note, with any fields changed. */
export const noteRecord = (changes = {}) => ({
  id: 'note',
  bookId: 'science',
  bookTitle: 'Science 1',
  page: 1,
  type: 'text',
  title: '',
  body: 'Some words',
  colorTag: 'yellow',
  mediaPath: null,
  picturePath: null,
  hasVideo: false,
  durationSec: null,
  sharedUrl: null,
  createdAt: '2027-01-05T09:00:00.000Z',
  updatedAt: '2027-01-05T09:00:00.000Z',
  ...changes,
});
