import { parseList } from './list';

test('parseList splits at Latin and Arabic commas', () => {
  expect(parseList('Wiring, Safety، لحام')).toEqual(['Wiring', 'Safety', 'لحام']);
});

test('parseList drops empty and repeated items', () => {
  expect(parseList('Wiring,, Wiring ,')).toEqual(['Wiring']);
});
