import { expect, it } from 'vitest';
import { findOutsideRegister } from '../src/catalogue/outsideRegister';

it.each([
  ['Driving theory test', 'gov.uk/book-theory-test'],
  ['HGV driving licence', 'become-lorry-bus-driver'],
  ['PRINCE 2 foundation', 'peoplecert'],
  ['a degree in nursing', 'ucas'],
  ['degree apprenticeship', 'apply-apprenticeship'],
  ['master’s degree', 'postgraduate'],
  ['Scottish Highers', 'myworldofwork'],
  ['ACCA', 'accaglobal'],
  ['security+', 'comptia'],
])('says where to go for %s', (query, site) => {
  expect(findOutsideRegister(query)?.link.url).toContain(site);
});

it.each([
  'gcse maths higher',
  'music theory',
  'academic skills',
  'adult social care certificate',
  'a level',
  '((',
])('says nothing about %s', (query) => expect(findOutsideRegister(query)).toBeNull());
