import * as v from 'valibot';

import type { Field } from './field';
import { MAX_SYMBOL_PREFIX_LENGTH } from './limits';
import { DescriptionSchema, HexStringSchema, NameSchema } from './primitives';

export const REGISTER_WIDTHS = [8, 16, 32, 64] as const;

export const RegisterWidthSchema = v.picklist(REGISTER_WIDTHS);
export type RegisterWidth = v.InferOutput<typeof RegisterWidthSchema>;

/** Starts with a letter: C reserves identifiers that start with an underscore and a capital. */
export const SYMBOL_PREFIX_PATTERN = /^[A-Z][A-Z0-9_]*$/;

export const RegisterMetadataSchema = v.object({
  description: DescriptionSchema,
  groupName: v.nullable(NameSchema),
  address: v.nullable(HexStringSchema),
  symbolPrefix: v.pipe(v.string(), v.regex(SYMBOL_PREFIX_PATTERN), v.maxLength(MAX_SYMBOL_PREFIX_LENGTH)),
});
export type RegisterMetadata = v.InferOutput<typeof RegisterMetadataSchema>;

export type Layout = { width: RegisterWidth; fields: Field[] };

export type Register = Layout & RegisterMetadata & { name: string };
