import * as v from 'valibot';

import { FieldListSchema } from '../../src/utils/model/field';
import { NameSchema } from '../../src/utils/model/primitives';
import { RegisterMetadataSchema } from '../../src/utils/model/register';
import { exportSources } from './exportSources';

test('the data model accepts every exported register', () => {
  const schema = v.object({ ...RegisterMetadataSchema.entries, name: NameSchema, fields: FieldListSchema });
  const issues = exportSources.flatMap(({ register }) => v.safeParse(schema, register).issues ?? []);
  expect(issues.map((issue) => `${v.getDotPath(issue)}: ${issue.message}`)).toEqual([]);
});
