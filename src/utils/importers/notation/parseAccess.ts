import type { Access } from '../../model/access';
import type { ReportAdjustment } from '../rawRegister';
import { quoteText } from '../shortenText';

/** Space-separated spellings, in lower case and without punctuation. */
type Spellings = Partial<Record<Access, string>>;

type AccessMatch = { access: Access; isExact: boolean };

const EXACT_SPELLINGS: Spellings = {
  RW: 'rw wr readwrite readandwrite rdwr',
  RO: 'r ro rd rh read readonly',
  WO: 'w wo write writeonly r0w',
  W1C: 'w1c rw1c rcw1 w1clr rw1clr w1tc rw1tc woclr onetoclear write1toclear writeonetoclear readwrite1toclear',
  RC: 'rc rcr cor roc rclr readclear readtoclear clearonread',
  W0C: 'w0c rw0c rcw0 zerotoclear write0toclear writezerotoclear',
  W1S: 'w1s rw1s r0w1s w1ts rw1ts woset onetoset write1toset writeonetoset',
  W1T: 'w1t rw1t t toggle onetotoggle write1totoggle writeonetotoggle',
  RSVD: 'rsvd reserved res rsv rsvdp rsvdz res0 res1 razwi',
};

/** Behavior that the data model lacks, such as write-once, and spellings that vendors define differently. */
const APPROXIMATE_SPELLINGS: Spellings = {
  RW: 'rwh rws rwl rwo rw1 rwsc rwf sc rwonce readwriteonce',
  RO: 'ros ru rf hro hwinit',
  WO: 'w1 wt wf wsc wonce writeonce rtw',
  W1C: 'rwc wc wtc rwtc rowtc rw1cs',
  W1S: 'rs',
  RSVD: 'u',
};

function createEntries(spellings: Spellings, isExact: boolean): [string, AccessMatch][] {
  return (Object.entries(spellings) as [Access, string][]).flatMap(([access, words]) =>
    words.split(' ').map((word): [string, AccessMatch] => [word, { access, isExact }]),
  );
}

const MATCHES_BY_SPELLING = new Map([
  ...createEntries(EXACT_SPELLINGS, true),
  ...createEntries(APPROXIMATE_SPELLINGS, false),
]);

const MAX_ACCESS_LENGTH = 40;

/** Unknown trailing qualifiers, as in "R/W/HS", make the match approximate. */
export function matchAccess(text: string): AccessMatch | null {
  if (text.length > MAX_ACCESS_LENGTH) return null;
  const commonMatch = MATCHES_BY_SPELLING.get(text.toLowerCase().replace('/', ''));
  if (commonMatch) return commonMatch;

  const words: string[] = text.toLowerCase().match(/[a-z\d]+/g) ?? [];
  for (let wordCount = words.length; wordCount > 0; wordCount--) {
    const match = MATCHES_BY_SPELLING.get(words.slice(0, wordCount).join(''));
    if (match) return { access: match.access, isExact: match.isExact && wordCount === words.length };
  }
  return null;
}

export function parseAccess(text: string, report: ReportAdjustment): Access {
  const match = matchAccess(text);
  if (match === null) report(`Access ${quoteText(text)} isn’t recognized. Imported as RW.`);
  else if (!match.isExact) report(`Access ${quoteText(text)} approximated as ${match.access}.`);
  return match?.access ?? 'RW';
}
