import { readdirSync, readFileSync } from 'node:fs';
import { basename, join } from 'node:path';

const corpusDirectory = process.env.SVD_CORPUS_DIRECTORY;
if (!corpusDirectory) throw new Error('SVD_CORPUS_DIRECTORY must name a directory of .svd files');

/** The name of each `.svd` file in the corpus, without its extension. */
export const deviceNames = readdirSync(corpusDirectory)
  .filter((fileName) => fileName.endsWith('.svd'))
  .map((fileName) => basename(fileName, '.svd'));

export function readCorpusFile(fileName) {
  return readFileSync(join(corpusDirectory, fileName), 'utf8');
}
