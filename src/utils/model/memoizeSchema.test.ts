import * as v from 'valibot';

import { memoizeSchema } from './memoizeSchema';

const ListSchema = v.array(memoizeSchema(v.object({ lsb: v.number() })));

test('each input gives the output of the wrapped schema', () => {
  expect(v.parse(ListSchema, [{ lsb: 1, owner: 'Ada' }, { lsb: 2 }, { lsb: 1 }])).toEqual([
    { lsb: 1 },
    { lsb: 2 },
    { lsb: 1 },
  ]);
});

test('equal inputs share one output', () => {
  const outputs = v.parse(ListSchema, [{ lsb: 1 }, { lsb: 2 }, { lsb: 1 }]);

  expect(outputs[2]).toBe(outputs[0]);
});

test('an issue keeps its full path', () => {
  const { issues } = v.safeParse(ListSchema, [{ lsb: 1 }, { lsb: '1' }]);

  expect(issues.map(v.getDotPath)).toEqual(['1.lsb']);
});

test('no output is retained after the synchronous run', async () => {
  const [firstOutput] = v.parse(ListSchema, [{ lsb: 1 }]);

  await Promise.resolve();

  expect(v.parse(ListSchema, [{ lsb: 1 }])[0]).not.toBe(firstOutput);
});
