import type { Access } from '../../model/access';

/** What one source of evidence states about a register: a heading, a struct member or an address macro. */
export type RegisterFacts = {
  description?: string;
  groupName?: string;
  width?: number;
  access?: Access;
  address?: bigint;
  /** The offset from the base address of the peripheral `groupName`. */
  offset?: bigint;
};
