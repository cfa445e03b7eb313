import { readFileSync } from 'node:fs';
import { join } from 'node:path';

export const EXAMPLE_SVD_FILE = {
  name: 'example.svd',
  text: readFileSync(join(__dirname, '../../dev/samples/example.svd'), 'utf8'),
};
