import {dependencies} from '../../package.json';
import libraries from './licenses.json';

it('lists every dependency (run `npm run licenses` after changing them)', () => {
  expect(libraries.map(({name}) => name)).toEqual(Object.keys(dependencies));
});
