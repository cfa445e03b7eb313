import type { Access } from '../../model/access';
import { isReservedName } from '../normalizeFields';
import type { ReportAdjustment } from '../rawRegister';
import { quoteText } from '../shortenText';
import type { SvdProperties } from './svdElement';

// Keys are in lower case, because vendors misspell the case: "read-writeonce".
const ACCESS_BY_PERMISSION = new Map<string, Access>([
  ['read-write', 'RW'],
  ['read-writeonce', 'RW'],
  ['read-only', 'RO'],
  ['read', 'RO'],
  ['write-only', 'WO'],
  ['writeonce', 'WO'],
  ['write', 'WO'],
]);

const ACCESS_BY_WRITE_EFFECT = new Map<string, Access>([
  ['onetoclear', 'W1C'],
  ['onetoset', 'W1S'],
  ['onetotoggle', 'W1T'],
  ['zerotoclear', 'W0C'],
]);

function findNearestAccess(
  permission: string,
  writeEffect: string,
  readEffect: string,
): { access: Access; isExact: boolean } {
  const permissionAccess = ACCESS_BY_PERMISSION.get(permission);
  const writeAccess = ACCESS_BY_WRITE_EFFECT.get(writeEffect);
  if (writeAccess) return { access: writeAccess, isExact: permission === 'read-write' && readEffect === '' };

  const isPlainWrite = (writeEffect === '' || writeEffect === 'modify') && !permission.endsWith('once');
  if (readEffect === 'clear') return { access: 'RC', isExact: isPlainWrite && permissionAccess === 'RO' };
  return {
    access: permissionAccess ?? 'RW',
    isExact: isPlainWrite && readEffect === '' && !!permissionAccess,
  };
}

/** Maps `access`, `modifiedWriteValues` and `readAction`, each inherited from `register`, to one access kind. */
export function convertAccess(
  field: SvdProperties,
  register: SvdProperties,
  report: ReportAdjustment,
): Access {
  const permission = field.access ?? register.access ?? 'read-write';
  // SVD has no reserved access. Besides the name, only the description can state it.
  if (permission === 'read-only' && field.description?.startsWith('Reserved.')) {
    if (!isReservedName(field.name ?? '')) report('Marked as reserved, as its description says.');
    return 'RSVD';
  }

  // A register's side effect does not reach a field that itself forbids the operation.
  const writeEffect =
    field.modifiedWriteValues ?? (field.access === 'read-only' ? '' : (register.modifiedWriteValues ?? ''));
  const readEffect = field.readAction ?? (field.access === 'write-only' ? '' : (register.readAction ?? ''));
  const { access, isExact } = findNearestAccess(
    permission.toLowerCase(),
    writeEffect.toLowerCase(),
    readEffect.toLowerCase(),
  );
  if (!isExact) {
    const sourceText = [
      permission,
      writeEffect && `${writeEffect} on write`,
      readEffect && `${readEffect} on read`,
    ];
    report(`Access ${quoteText(sourceText.filter(Boolean).join(', '))} is approximated as ${access}.`);
  }
  return access;
}
