/** A valid catalog record, with any fields changed. */
export const catalogRecord = (changes = {}) => ({
  id: 'g5-math-1',
  gradeId: '5',
  subject: 'Math',
  title: 'Math 1',
  edition: '2024',
  language: 'en',
  fileUrl: 'https://books.example/g5-math-1.pdf',
  format: 'pdf',
  sizeBytes: 1048576,
  sha256: 'ab'.repeat(32),
  isNew: false,
  ttsEnabled: false,
  simulationIds: [],
  ...changes,
});
