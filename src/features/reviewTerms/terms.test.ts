import { findTerms } from './terms';

test.each([
  ['guarantee', 'Returns are GUARANTEED.'],
  ['risk-free', 'It is risk free'],
  ['risk-free', 'a riskfree bet'],
  ['can’t lose', "You can't\nlose"],
  ['guarantee', 'guar\u200bantée'],
  ['100%', 'I am 100 % sure'],
  ['401(k)', 'your 401k'],
  ['$0 fees', 'We charge $0 fees'],
])('the term %j matches %j', (term, text) => {
  expect(findTerms(text, [term])).toEqual([term]);
});

test.each([
  ['SEC', 'One second'],
  ['sue', 'An issue'],
  ['100%', '100 shares'],
])('the term %j does not match %j', (term, text) => {
  expect(findTerms(text, [term])).toEqual([]);
});
