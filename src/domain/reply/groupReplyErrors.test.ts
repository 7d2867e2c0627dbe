import { groupReplyErrors } from './groupReplyErrors';

function buildErrors(rules) {
  return [...rules].map((message, index) => ({
    code: 'schema',
    summary: '',
    message,
    path: `prep[${index}]`,
  }));
}

test('lists a few errors one by one, even if they share a rule', () => {
  expect(groupReplyErrors(buildErrors('aab')).groups).toHaveLength(3);
});

test('groups a long list by rule, in order of first occurrence', () => {
  expect(groupReplyErrors(buildErrors('bababb')).groups).toMatchObject([
    { error: { path: 'prep[0]' }, otherPaths: ['prep[2]', 'prep[4]', 'prep[5]'] },
    { error: { path: 'prep[1]' }, otherPaths: ['prep[3]'] },
  ]);
});

test('caps the groups and counts the errors left out', () => {
  const { groups, hiddenErrorCount } = groupReplyErrors(buildErrors('abcdeffg'));
  expect(groups).toHaveLength(5);
  expect(hiddenErrorCount).toBe(3);
});
