import { dependencies } from '../../../package.json';
import licences from '../../data/licences.json';

test('every runtime dependency has a licence entry', () => {
  const names = licences.libraries.map(library => library.name);

  expect(names).toEqual(expect.arrayContaining(Object.keys(dependencies)));
});
