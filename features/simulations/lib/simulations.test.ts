import icons from '@expo/vector-icons/build/vendor/react-native-vector-icons/glyphmaps/Feather.json';
import { GRADE_IDS } from '@/lib/grades';
import { linkedTo, SIMULATIONS, SUBJECTS } from './simulations';

test.each(GRADE_IDS)('grade %s has Science and Math', (gradeId) => {
  const subjects = SIMULATIONS.filter((one) => one.gradeId === gradeId).map((one) => one.subject);
  expect(new Set(subjects)).toEqual(new Set(SUBJECTS));
});

test('each simulation has its own id, a known icon and HTTPS addresses', () => {
  expect(new Set(SIMULATIONS.map(({ id }) => id)).size).toBe(SIMULATIONS.length);
  for (const { icon, url, arabic } of SIMULATIONS) {
    expect(icons).toHaveProperty(icon);
    expect(`${url} ${arabic?.url ?? url}`).toMatch(/^https:\S+ https:\S+$/);
  }
});

test('a page gets the simulations that name it and those of its book', () => {
  const all = [
    { id: 'this-page', pages: [{ bookId: 'math', page: 12 }] },
    { id: 'other-page', pages: [{ bookId: 'math', page: 13 }] },
    { id: 'other-book', pages: [{ bookId: 'science', page: 12 }] },
    { id: 'whole-book', pages: [] },
  ];
  const linked = linkedTo(all, { bookId: 'math', simulationIds: ['whole-book', 'unknown'] }, 12);
  expect(linked.map(({ id }) => id)).toEqual(['this-page', 'whole-book']);
});
